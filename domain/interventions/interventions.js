import { audienceOf } from '../records/audience.js';
import { Refusal } from '../records/refusal.js';
import { isTimeUnresolved } from './countedTime.js';

export const OPEN_STATUSES = ['in_progress', 'paused', 'planned'];

export const STATUSES = [...OPEN_STATUSES, 'done', 'cancelled'];

export const isClosed = ({ status }) =>
  status === 'done' || status === 'cancelled';

/** Such an intervention is either not stored, or holds only an entry of 0 minutes. */
export const isUnstartedVisit = ({ adHoc, status }) =>
  !adHoc && status === 'planned';

/** Ad-hoc work that puts right a check, a complaint or a report. */
export const isRework = ({ checkId, requestId, reportId }) =>
  Boolean(checkId || requestId || reportId);

export const workTimesOf = (records, { id }) =>
  records.where('work-times', { interventionId: id });

// Work with unresolved hours stays on devices, so Review lists it however old it is.
const getRetentionDate = (intervention, records) => {
  const { date, endedAt } = intervention;
  if (!isClosed(intervention) && !isUnstartedVisit(intervention)) return null;
  if (workTimesOf(records, intervention).some(isTimeUnresolved)) return null;
  return endedAt > date ? endedAt.slice(0, 10) : date;
};

export const interventions = {
  name: 'interventions',
  // Whoever has time on it keeps reading it, even once off the crew.
  audience: (intervention, records) =>
    audienceOf(
      intervention.agentIds,
      workTimesOf(records, intervention).map(({ userId }) => userId),
    ),
  leadAudience: ({ createdBy }) => audienceOf(createdBy),
  audienceDependencies: {
    'work-times': ({ interventionId }, records) => [
      records.get('interventions', interventionId),
    ],
  },
  getRetentionDate,
  isHighVolume: true,
  datedBy: 'date',
  sets: ['agentIds'],
  filters: ['siteId', 'checkId', 'requestId', 'reportId'],
};

/** An intervention that nobody has started, with its sector's tasks. */
export const buildIntervention = (records, fields) => ({
  assignmentId: null,
  formerAgentIds: [],
  description: '',
  plannedStart: null,
  plannedEnd: null,
  status: 'planned',
  outcome: null,
  startedAt: null,
  arrivedAt: null,
  endedAt: null,
  cancelReason: null,
  tasks: records.get('sectors', fields.sectorId)?.tasks ?? [],
  doneTasks: [],
  history: [],
  checkId: null,
  requestId: null,
  reportId: null,
  sharedWithClient: false,
  ...fields,
});

/** Returns the `history` entry of a visit that the plan had cancelled before its first tap. */
export const buildPlanCancellation = at => ({
  id: 'plan',
  status: 'cancelled',
  at,
  by: null,
  inPlan: true,
});

export const noticeAbout = ({ id, siteId, date }, name, to, userId) => ({
  to,
  code: `intervention.${name}`,
  params: { siteId, date, userId },
  target: ['interventions', id],
});

/** The refusal of a change that the intervention's status rules out. */
export const ruledOut = intervention =>
  new Refusal('changed', {
    current: intervention,
    reason: `intervention_${isClosed(intervention) ? intervention.status : 'moved'}`,
  });
