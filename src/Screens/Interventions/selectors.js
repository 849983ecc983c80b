import {
  findLeadInterruption,
  getClockState,
  hasWorked,
} from '@tidyround/domain/interventions/clock';
import { getCountedTime } from '@tidyround/domain/interventions/countedTime';
import { isLeftRunning } from '@tidyround/domain/interventions/flags';
import {
  OPEN_STATUSES,
  interventions,
  isClosed,
  workTimesOf,
} from '@tidyround/domain/interventions/interventions';
import { canCancel, getSteps } from '@tidyround/domain/interventions/steps';
import {
  recordsOwnTime,
  getUserWorkTime,
} from '@tidyround/domain/interventions/workTimes';
import { reaches } from '@tidyround/domain/people/roles';
import { sortBy } from '@tidyround/domain/text/sorting';
import { selectUserNames } from '../../Redux/selectUserNames.js';

/** The status to display. Unlike `status`, it does not depend on the order of syncs. */
export const getDisplayStatus = ({ outcome, status }) => outcome ?? status;

// Entering zero minutes on a missed visit stores an intervention that nobody started.
const isListed = ({ adHoc, status }) => adHoc || status !== 'planned';

/** Work under way, then work to do by its due date, then history from the newest. */
export const selectInterventions = (records, { siteId, agentId }) => {
  const matching = records
    .all('interventions')
    .filter(
      intervention =>
        isListed(intervention) &&
        (!siteId || intervention.siteId === siteId) &&
        (!agentId || intervention.agentIds.includes(agentId)),
    );
  return [
    ...sortBy(
      matching.filter(intervention => !isClosed(intervention)),
      ({ startedAt, date }) => (startedAt ? `0${startedAt}` : `1${date}`),
    ),
    ...sortBy(
      matching.filter(isClosed),
      ({ date, startedAt, createdAt }) => date + (startedAt ?? createdAt),
    ).reverse(),
  ];
};

/** The unstarted ad-hoc work of `userId`, such as rework, that is due by `today`. */
export const selectDueWork = (records, userId, today) =>
  sortBy(
    records
      .where('interventions', { status: 'planned' })
      .filter(
        ({ adHoc, agentIds, date }) =>
          adHoc && date <= today && agentIds.includes(userId),
      ),
    ({ date }) => date,
  );

/** The count of listed interventions for each of OPEN_STATUSES. */
export const selectOpenCounts = records =>
  OPEN_STATUSES.map(
    status =>
      records.where('interventions', { status }).filter(isListed).length,
  );

export const selectInterventionNames = (records, intervention) => ({
  siteName: records.get('sites', intervention.siteId)?.name,
  sectorName: records.get('sectors', intervention.sectorId)?.name,
  crewNames: selectUserNames(records, intervention.agentIds),
});

export const selectInterventionSearchTexts = (records, intervention) => [
  intervention.description,
  ...Object.values(selectInterventionNames(records, intervention)),
];

/** What `workTime` counts for at `now`. Only its owner and their leads get its flags. */
const selectCountedTime = (records, workTime, { actor, now }) => {
  const countedTime = getCountedTime(workTime, now);
  return reaches(records, actor, workTime.userId)
    ? countedTime
    : { ...countedTime, flags: [], needsReview: false };
};

/** `workedMin` is the crew's total, or null if there is none to show. */
export const selectInterventionRow = (records, id, context) => {
  const intervention = records.get('interventions', id);
  if (!intervention) return undefined;
  const workTimes = workTimesOf(records, intervention);
  const countedTimes = workTimes.map(workTime =>
    selectCountedTime(records, workTime, context),
  );
  // The last stretch of a clock left running counts as zero, so the total would mislead.
  const hasTotal =
    workTimes.some(hasWorked) &&
    !workTimes.some(workTime => isLeftRunning(workTime, context.now));
  return {
    intervention,
    ...selectInterventionNames(records, intervention),
    workedMin: hasTotal
      ? countedTimes.reduce((sum, { workedMin }) => sum + workedMin, 0)
      : null,
    needsReview: countedTimes.some(({ needsReview }) => needsReview),
  };
};

/** `{ workTime, entry }` for each crew member, and for anyone else who recorded time. */
export const selectCrewTimes = (records, intervention, context) => {
  const userIds = new Set([
    ...intervention.agentIds,
    ...workTimesOf(records, intervention).map(({ userId }) => userId),
  ]);
  return [...userIds].map(userId => {
    const workTime = getUserWorkTime(records, intervention, userId);
    const { interventionId, siteId, date, plannedMin } = workTime;
    const entry = {
      interventionId,
      userId,
      siteId,
      date,
      plannedMin,
      ...selectCountedTime(records, workTime, context),
    };
    return { workTime, entry };
  });
};

/** The names of the people other than `userId` whose clock is in one of `states`. */
export const selectColleagueNames = (records, intervention, userId, states) =>
  selectUserNames(
    records,
    workTimesOf(records, intervention)
      .filter(
        workTime =>
          workTime.userId !== userId &&
          states.includes(getClockState(workTime)),
      )
      .map(workTime => workTime.userId),
  );

export const selectRetentionDate = (records, intervention) =>
  interventions.getRetentionDate(intervention, records);

export const selectSteps = (records, intervention, context) =>
  getSteps(intervention, { ...context, records });

export const selectCanCancel = (records, intervention, context) =>
  canCancel(intervention, { ...context, records });

/**
 * Whose clocks the actor's taps move. `leadInterruption` is the lead's pause or
 * stop that holds the actor's own clock, if any.
 */
export const selectClockControl = (records, intervention, actor) => ({
  startsOwnClock: recordsOwnTime(intervention, 'in_progress', {
    records,
    actor,
  }),
  stopsCrewClocks: !recordsOwnTime(intervention, 'done', { records, actor }),
  leadInterruption: findLeadInterruption(
    getUserWorkTime(records, intervention, actor.id),
  ),
});
