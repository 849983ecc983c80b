import { photoIdsOf } from '@tidyround/domain/photos/attachments';
import { View } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { FieldError } from '../../../Controls/Forms/Field.js';
import { PhotoGrid } from '../../../Controls/Photos/PhotoGrid.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS } from '../../../Themes/metrics.js';
import { selectValueText } from '../selectors.js';

/** One field of a write. `whose` tells two versions apart, and `code` is its error. */
export const ValueBox = ({ entity, name, value, whose, code }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRecordSelector(selectValueText, {
    entity,
    name,
    value,
    t,
    format,
  });
  const photoIds = photoIdsOf({ [name]: value });
  return (
    <View style={styles.box}>
      <Text variant="caption">
        {joinLabels(t(`fieldNames.${name}`), whose && t(`sync.whose.${whose}`))}
      </Text>
      {photoIds.length > 0 ? (
        <PhotoGrid ids={photoIds} />
      ) : (
        <Text selectable>{text}</Text>
      )}
      <FieldError name={name} code={code} />
    </View>
  );
};

/** The write's value of each field in `others`, over the other one. */
export const BothValues = ({ write: { entity, body }, others, whose }) =>
  others.flatMap(([name, value]) => [
    <ValueBox
      key={name}
      {...{ entity, name }}
      value={body[name]}
      whose="mine"
    />,
    <ValueBox key={`${name} ${whose}`} {...{ entity, name, value, whose }} />,
  ]);

const useStyles = makeStyles(({ colors }) => ({
  box: {
    gap: 4,
    padding: 12,
    borderRadius: RADIUS.field,
    backgroundColor: colors.page,
  },
}));
