import { getFirstName } from '@tidyround/domain/people/firstName';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../Context/Language.js';
import { Icon } from '../../Controls/Icon.js';
import { Column, Line } from '../../Controls/Layout.js';
import { Text, joinLabels } from '../../Controls/Text.js';
import { Touchable } from '../../Controls/Touchable.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecord } from '../../Hooks/useRecords.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { RADIUS, TARGET } from '../../Themes/metrics.js';
import { formatRhythm } from '../Planning/formatRhythm.js';
import { formatUnbrokenSlot } from '../Planning/formatSlot.js';

/** A series that is handed over, with a button that chooses who takes it. */
export const SeriesRow = ({ row, onChoose }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { assignment, toUserId, successor, warning } = row;
  const siteName = useRecord('sites', assignment.siteId)?.name;
  const noSuccessorText = t(
    toUserId === null ? 'handovers.nobody' : 'common.choose',
  );
  return (
    <Line>
      <Column fill>
        <Text variant="title">{siteName}</Text>
        <Text variant="secondary">
          {joinLabels(
            formatRhythm(assignment, { t, format }) ??
              capitalise(format.date(assignment.date, 'weekdayShort')),
            formatUnbrokenSlot(assignment),
          )}
        </Text>
        {Boolean(warning) && (
          <Line gap={4}>
            <Icon name="alert-outline" size={14} tone="warning" />
            <Text variant="secondary" tone="warning">
              {warning}
            </Text>
          </Line>
        )}
      </Column>
      <Touchable
        label={`${joinLabels(siteName, assignment.start)}: ${successor?.displayName ?? noSuccessorText}`}
        onPress={onChoose}
        style={styles.chooser}
      >
        <Text variant="caption" tone="text" numberOfLines={1}>
          {successor ? getFirstName(successor) : noSuccessorText}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
    </Line>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  chooser: {
    minHeight: TARGET,
    maxWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.border,
  },
}));
