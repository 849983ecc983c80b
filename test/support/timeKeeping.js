import { executeCommand } from '@tidyround/domain/commands/executeCommand';
import { inferCommandName } from '@tidyround/domain/commands/inferCommandName';
import { countWorkTimes } from '@tidyround/domain/interventions/countedTime';
import { getSteps } from '@tidyround/domain/interventions/steps';
import { createOverlay } from '@tidyround/domain/records/overlay';
import { readSnapshot } from '@tidyround/domain/records/snapshot';

export const DATE = '2027-03-04';

const timeZone = 'UTC';

export const at = (time, date = DATE) => `${date}T${time}:00.000Z`;

export const EVENING = at('23:00');

const buildId = number =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

const [SITE_ID, TEAM_ID] = [buildId(1), buildId(2)];
const LOCATION = { siteId: SITE_ID, sectorId: SITE_ID };

const buildUser = (number, role) => ({
  id: buildId(number),
  role,
  active: true,
  teamId: role === 'agent' ? TEAM_ID : null,
});

export const awa = buildUser(3, 'agent');
export const jo = buildUser(4, 'agent');
export const supervisor = buildUser(5, 'supervisor');
export const manager = buildUser(6, 'manager');

/**
 * An organisation in UTC that runs commands in memory. Each write arrives at
 * `now`, which is the evening of `DATE` until `setNow` changes it.
 */
export const createOrganization = () => {
  const { records, stage } = createOverlay(readSnapshot({}));
  stage({
    save: {
      users: [awa, jo, supervisor, manager],
      teams: [{ id: TEAM_ID, supervisorId: supervisor.id }],
      sites: [{ id: SITE_ID }],
      sectors: [{ id: SITE_ID, siteId: SITE_ID }],
    },
  });
  let now = EVENING;
  let lastNumber = 10;
  const generateId = () => buildId(++lastNumber);

  const send = (actor, request, receivedAt = now) => {
    const command = inferCommandName(request);
    const outcome = executeCommand(
      { key: generateId(), command, ...request },
      { records, actor, timeZone, now: receivedAt },
    );
    stage(outcome);
    return outcome;
  };
  const post = (actor, entity, body, receivedAt) =>
    send(
      actor,
      {
        method: 'POST',
        path: `/${entity}`,
        body: { id: generateId(), ...body },
      },
      receivedAt,
    );
  const patch = (actor, entity, id, body) =>
    send(actor, { method: 'PATCH', path: `/${entity}/${id}`, body });

  const describeWork = (id, visitFields) => ({
    id,
    visitFields,
    getIntervention: () => records.get('interventions', id),
    getEntry: user =>
      countWorkTimes(records.all('work-times'), now).get(`${id}_${user.id}`),
    getSteps: actor =>
      getSteps(records.get('interventions', id), {
        records,
        actor,
        now,
        timeZone,
      }),
    review: (user, body, actor = supervisor) =>
      patch(actor, 'work-times', `${id}_${user.id}`, body),
    enterHours: (user, body) =>
      post(supervisor, 'work-times', {
        ...(visitFields ?? { interventionId: id }),
        userId: user.id,
        reason: 'Flat battery',
        ...body,
      }),
  });

  return {
    records,
    send,
    post,
    patch,
    setNow: instant => (now = instant),

    /** Plans a visit for Awa and Jo on `DATE`, a week ahead. */
    planVisit: (start, end, agentIds = [awa.id, jo.id]) => {
      const body = { ...LOCATION, agentIds, date: DATE, start, end };
      const plannedAt = at('12:00', '2027-02-25');
      const { id } = post(manager, 'assignments', body, plannedAt);
      return describeWork(`${id}_${DATE}`, { assignmentId: id, date: DATE });
    },

    createAdHoc: actor => {
      const body = { ...LOCATION, description: 'Spill' };
      return describeWork(post(actor, 'interventions', body).id);
    },

    /** A device of `actor`, whose methods take `(work, time, date?)` and send one tap. */
    createPhone: actor => {
      const deviceId = generateId();
      let sequence = 0;
      const buildTap = (fields, isPost) => (work, time, date) => {
        const updatedAt = at(time, date);
        const tap = { updatedAt, deviceId, sequence: ++sequence };
        return isPost && work.visitFields
          ? post(actor, 'interventions', { ...work.visitFields, ...tap })
          : patch(actor, 'interventions', work.id, { ...fields, ...tap });
      };
      return {
        start: buildTap({ status: 'in_progress' }, true),
        pause: buildTap({ status: 'paused' }),
        resume: buildTap({ status: 'in_progress' }),
        complete: buildTap({ status: 'done' }),
        cancel: buildTap({ status: 'cancelled', cancelReason: 'No access' }),
      };
    },
  };
};
