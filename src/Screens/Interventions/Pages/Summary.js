import {
  getClockState,
  getWorkedMs,
} from '@tidyround/domain/interventions/clock';
import { isClosed } from '@tidyround/domain/interventions/interventions';
import { plannedMinutes } from '@tidyround/domain/interventions/workTimes';
import { MINUTE_MS } from '@tidyround/domain/time/dates';
import { StyleSheet } from 'react-native';
import { useSecond } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { ProgressBar } from '../../../Controls/ProgressBar.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useMe, useRecord } from '../../../Hooks/useRecords.js';
import { AddressRow } from '../../Planning/Controls/links.js';
import { InterventionStatus } from '../Controls/InterventionStatus.js';
import { useWhen } from '../useWhen.js';

// The bar turns amber once the work has taken this share of its slot.
const OVERRUN = 1.25;

const twoDigits = value => String(Math.floor(value) % 60).padStart(2, '0');

const formatClock = ms => {
  const seconds = ms / 1000;
  return `${Math.floor(seconds / 3600)}:${twoDigits(seconds / 60)}:${twoDigits(seconds)}`;
};

const WorkClock = ({ intervention, times, now }) => {
  const { t } = useTranslation();
  const ms = Math.max(0, ...times.map(time => getWorkedMs(time, now)));
  const plannedMs = plannedMinutes(intervention) * MINUTE_MS;
  const onPlanTone = intervention.status === 'done' ? 'good' : 'brand';
  return (
    <>
      <Line spread wrap>
        <Text
          role="timer"
          aria-label={`${t('hours.worked')} ${formatClock(ms)}`}
          variant="figure"
          style={styles.clock}
        >
          {formatClock(ms)}
        </Text>
        <SyncMark id={intervention.id} always />
      </Line>
      {plannedMs > 0 && (
        <ProgressBar
          value={ms / plannedMs}
          tone={ms > plannedMs * OVERRUN ? 'warning' : onPlanTone}
        />
      )}
    </>
  );
};

const RunningClock = props => <WorkClock {...props} now={useSecond()} />;

const NoClock = ({ intervention }) => {
  const { t } = useTranslation();
  return (
    <Line spread wrap>
      <Text tone="muted">{t('hours.noTime')}</Text>
      <SyncMark id={intervention.id} always />
    </Line>
  );
};

const Clock = props => {
  const { times } = props;
  if (times.length === 0) return <NoClock {...props} />;
  const isRunning = times.some(time => getClockState(time) === 'running');
  return isRunning ? <RunningClock {...props} /> : <WorkClock {...props} />;
};

/** Shows the site, the status and a clock: the user's own, or else the crew's longest. */
export const Summary = ({ intervention, times }) => {
  const me = useMe();
  const formatSchedule = useWhen();
  const site = useRecord('sites', intervention.siteId);
  const sector = useRecord('sectors', intervention.sectorId);
  const ownTimes = times.filter(({ userId }) => userId === me.id);
  const clockTimes = ownTimes.length > 0 ? ownTimes : times;
  // A planned visit shows the address on its assignment.
  const address =
    intervention.adHoc && !isClosed(intervention) && site?.addressText;

  return (
    <Card>
      <Column>
        <Line spread>
          <Text variant="title">{site?.name}</Text>
          <InterventionStatus status={intervention.status} />
        </Line>
        <Text variant="secondary">
          {joinLabels(sector?.name, formatSchedule(intervention))}
        </Text>
      </Column>
      <Clock intervention={intervention} times={clockTimes} />
      {Boolean(address) && (
        <>
          <Divider />
          <AddressRow address={address} />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  clock: { fontSize: 38, lineHeight: 46, fontVariant: ['tabular-nums'] },
});
