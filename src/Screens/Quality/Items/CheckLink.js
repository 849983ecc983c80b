import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../Context/Language.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { CheckRing } from '../Controls/CheckMarks.js';
import { selectCheckNames } from '../selectors.js';

/** A row that leads to a check from a record that is linked to it. */
export const CheckLink = ({ check, title }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const format = useFormat();
  const { site } = useRecordSelector(selectCheckNames, check);
  return (
    <Row
      leading={<CheckRing check={check} size={38} />}
      title={title}
      subtitle={joinLabels(
        site,
        format.day(check.date),
        check.voided && t('quality.voided'),
      )}
      onPress={() => navigation.push('Check', { id: check.id })}
    />
  );
};
