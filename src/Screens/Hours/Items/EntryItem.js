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
import { VisitState } from '../../Planning/Controls/VisitState.js';
import { Flags } from '../Controls/Flags.js';
import { useClockWording } from '../wording.js';
import { WorkedOfPlanned } from './TotalsItem.js';

/** The props of the StatusChip that says where `entry` stands, if it needs one. */
const getStatus = (entry, t) => {
  const { absenceKind, correction, presence, flags, differenceMin } = entry;
  if (absenceKind) {
    const label = joinLabels(
      t('hours.absence'),
      t(`requests.absenceKinds.${absenceKind}`),
    );
    return { icon: 'calendar-remove-outline', tone: 'muted', label };
  }
  if (!presence && differenceMin !== null) {
    return {
      icon: 'clock-remove-outline',
      tone: 'bad',
      label: t('hours.noTime'),
    };
  }
  if (correction) {
    const key = presence === 'entered' ? 'hours.entered' : 'hours.corrected';
    return { icon: 'pencil-outline', label: t(key) };
  }
  if (flags.length > 0 && !entry.needsReview) {
    return { icon: 'check', tone: 'good', label: t('hours.accepted') };
  }
  return presence === 'scanned'
    ? { icon: 'qrcode-scan', tone: 'good', label: t('presence.kinds.scanned') }
    : undefined;
};

export const EntryName = ({ entry }) => {
  const format = useFormat();
  const formatClock = useClockWording();
  const { userId, siteId, date, plannedStart } = entry;
  const site = useRecord('sites', siteId)?.name;
  const person = useRecord('users', userId)?.displayName;
  const showsPerson = isLead(useMe());
  const siteLine = showsPerson && site;
  const timeLine = joinLabels(
    capitalise(format.date(date, 'weekdayShort')),
    formatClock(entry) ?? (plannedStart && format.time(plannedStart)),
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
  const status = getStatus(entry, t);
  const intervention = useRecord('interventions', entry.interventionId);
  const isCalledOff = !entry.presence && intervention?.outcome === 'cancelled';
  return (
    <>
      {status && <StatusChip {...status} />}
      {isCalledOff && <VisitState state="cancelled" />}
      {(entry.needsReview || !entry.correction) && <Flags entry={entry} />}
      <SyncMark id={entry.id} />
    </>
  );
};

/** `actions` go under an entry that needs review, and beside any other. */
export const EntryItem = ({ entry, actions, onPress }) => {
  const { t } = useTranslation();
  const hasMarks =
    useSyncState(entry.id) !== 'synced' ||
    entry.needsReview ||
    getStatus(entry, t);
  return (
    <Card
      style={[
        styles.card,
        actions && !entry.needsReview && styles.withIconButton,
      ]}
    >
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
      {actions}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  withIconButton: { flexDirection: 'row', gap: 4, paddingEnd: 2 },
  opener: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    gap: 8,
  },
});
