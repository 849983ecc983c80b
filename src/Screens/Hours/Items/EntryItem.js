import { isLead } from '@tidyround/domain/people/roles';
import { capitalise } from '@tidyround/domain/translations/formats';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { SyncMark, useSyncState } from '../../../Controls/Sync/SyncMark.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useIsWide } from '../../../Hooks/useIsWide.js';
import { useMe, useRecord } from '../../../Hooks/useRecords.js';
import { TARGET } from '../../../Themes/metrics.js';
import { Flags } from '../Controls/Flags.js';
import { useClockWording } from '../wording.js';
import { WorkedOfPlanned } from './TotalsItem.js';

const lacksTime = ({ clock, correction, differenceMin }) =>
  clock === 'idle' && !correction && differenceMin !== null;

export const EntryName = ({ entry }) => {
  const format = useFormat();
  const wordClock = useClockWording();
  const { userId, siteId, date, plannedStart } = entry;
  const site = useRecord('sites', siteId)?.name;
  const person = useRecord('users', userId)?.displayName;
  const showsPerson = isLead(useMe());
  const siteLine = showsPerson && site;
  const timeLine = joinLabels(
    capitalise(format.date(date, 'weekdayShort')),
    wordClock(entry) ?? (plannedStart && format.time(plannedStart)),
  );
  const lines = useIsWide()
    ? [joinLabels(timeLine, siteLine)]
    : [siteLine, timeLine];
  return (
    <Column fill>
      <Text variant="title">{showsPerson ? person : site}</Text>
      <Text variant="secondary">{lines.filter(Boolean).join('\n')}</Text>
    </Column>
  );
};

export const EntryMarks = ({ entry }) => {
  const { t } = useTranslation();
  return (
    <>
      {entry.correction ? (
        <StatusChip icon="pencil-outline" label={t('hours.corrected')} />
      ) : (
        <Flags entry={entry} />
      )}
      {lacksTime(entry) && (
        <StatusChip
          icon="clock-remove-outline"
          tone="bad"
          label={t('hours.noTime')}
        />
      )}
      <SyncMark id={entry.id} />
    </>
  );
};

export const EntryItem = ({ entry, action, onPress }) => {
  const hasMarks =
    useSyncState(entry.id) !== 'synced' ||
    entry.flags.length > 0 ||
    entry.correction ||
    lacksTime(entry);
  return (
    <Card style={[styles.card, action && styles.withAction]}>
      <Touchable onPress={onPress} style={styles.opener}>
        <Line>
          <EntryName entry={entry} />
          <WorkedOfPlanned {...entry} />
        </Line>
        {Boolean(hasMarks) && (
          <Line wrap gap={6}>
            <EntryMarks entry={entry} />
          </Line>
        )}
      </Touchable>
      {action}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 4, paddingVertical: 10 },
  withAction: { paddingEnd: 2 },
  opener: { flex: 1, minHeight: TARGET, justifyContent: 'center', gap: 8 },
});
