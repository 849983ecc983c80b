import {
  getClockState,
  getWorkedMs,
  hasWorked,
} from '@tidyround/domain/interventions/clock';
import { getTotalMs } from '@tidyround/domain/interventions/intervals';
import { isClosed } from '@tidyround/domain/interventions/interventions';
import { plannedMinutes } from '@tidyround/domain/interventions/workTimes';
import { MINUTE_MS } from '@tidyround/domain/time/dates';
import { StyleSheet } from 'react-native';
import { useSecond } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { NameLink } from '../../../Controls/NameLink.js';
import { ProgressBar } from '../../../Controls/ProgressBar.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useMe, useRecord } from '../../../Hooks/useRecords.js';
import { AddressRow } from '../../Planning/Controls/links.js';
import { InterventionStatus } from '../Controls/InterventionStatus.js';
import { getDisplayStatus } from '../selectors.js';
import { useWhen } from '../useWhen.js';

// The bar turns amber once the work has taken this share of its slot.
const OVERRUN = 1.25;

const formatTwoDigits = value =>
  String(Math.floor(value) % 60).padStart(2, '0');

const formatClock = ms => {
  const seconds = ms / 1000;
  return `${Math.floor(seconds / 3600)}:${formatTwoDigits(seconds / 60)}:${formatTwoDigits(seconds)}`;
};

// Minutes that an overlapping entry counts are left out, as they are in Hours.
const getDisplayedMs = (workTime, now) =>
  getWorkedMs(workTime, now) - getTotalMs(workTime.excludedIntervals);

const WorkClock = ({ intervention, workTimes, now }) => {
  const { t } = useTranslation();
  const ms = Math.max(
    0,
    ...workTimes.map(workTime => getDisplayedMs(workTime, now)),
  );
  const plannedMs = plannedMinutes(intervention) * MINUTE_MS;
  const onPlanTone =
    getDisplayStatus(intervention) === 'done' ? 'good' : 'brand';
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

/** The user's own clock. Someone outside the crew gets the crew's longest instead. */
const Clock = ({ intervention, workTimes }) => {
  const { t } = useTranslation();
  const myId = useMe().id;
  const ownTimes = workTimes.filter(({ userId }) => userId === myId);
  const isOwnClock =
    ownTimes.length > 0 || intervention.agentIds.includes(myId);
  const startedTimes = (isOwnClock ? ownTimes : workTimes).filter(hasWorked);

  if (startedTimes.length === 0) {
    return (
      <Line spread wrap>
        <Text tone="muted">
          {t(isOwnClock ? 'interventions.noOwnTime' : 'hours.noTime')}
        </Text>
        <SyncMark id={intervention.id} always />
      </Line>
    );
  }
  const isRunning = startedTimes.some(
    workTime => getClockState(workTime) === 'running',
  );
  const Timer = isRunning ? RunningClock : WorkClock;
  return <Timer intervention={intervention} workTimes={startedTimes} />;
};

export const Summary = ({ intervention, workTimes }) => {
  const formatSchedule = useWhen();
  const site = useRecord('sites', intervention.siteId);
  const sector = useRecord('sectors', intervention.sectorId);

  // A planned visit shows the address on its assignment.
  const address =
    intervention.adHoc && !isClosed(intervention) && site?.addressText;

  return (
    <Card>
      <Column>
        <Line spread>
          <NameLink entity="sites" id={intervention.siteId} variant="title" />
          <InterventionStatus status={getDisplayStatus(intervention)} />
        </Line>
        <Text variant="secondary">
          {joinLabels(sector?.name, formatSchedule(intervention))}
        </Text>
      </Column>
      <Clock intervention={intervention} workTimes={workTimes} />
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
