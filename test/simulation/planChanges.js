import { startVisit } from '@tidyround/domain/interventions/startVisit';
import { changeStatus } from '@tidyround/domain/interventions/status';
import { createAssignment } from '@tidyround/domain/planning/assignments';
import {
  createClosure,
  deleteClosure,
} from '@tidyround/domain/planning/closures';
import { createHandover } from '@tidyround/domain/planning/handovers';
import {
  createHoliday,
  deleteHoliday,
  editHoliday,
} from '@tidyround/domain/planning/holidays';
import {
  createUnavailability,
  deleteUnavailability,
} from '@tidyround/domain/planning/unavailabilities';
import {
  answerCover,
  askCover,
} from '@tidyround/domain/requests/coverRequests';
import { addDays } from '@tidyround/domain/time/dates';
import { dateAt, instantOf } from '@tidyround/domain/time/zone';
import assert from 'node:assert/strict';
import { TIME_ZONE } from '../support/company.js';
import { checkCache } from './checks.js';
import { heal } from './faults.js';

/** An action on any record of the command's entity. It gives nothing when the device holds none. */
const changeAny =
  (command, getFields = () => ({})) =>
  scene => {
    const record = scene.any(command.entity);
    return record && [command, { id: record.id, ...getFields(scene) }];
  };

const CALENDAR_ACTIONS = [
  ({ random, today, text }) => [
    createHoliday,
    { date: addDays(today, random.between(0, 3)), name: text },
  ],
  changeAny(editHoliday, ({ text }) => ({ name: text })),
  changeAny(deleteHoliday),
  changeAny(deleteClosure),
  ({ agentId, random }) => [
    createUnavailability,
    { userId: agentId, weekdays: [random.between(1, 7)] },
  ],
  changeAny(deleteUnavailability),
];

export const PLAN_ACTIONS = [
  ({ place, today }) => [
    createAssignment,
    {
      ...place,
      agentIds: [],
      date: today,
      start: '20:00',
      end: '22:00',
      monthlyRepeat: { everyMonths: 1, day: Number(today.slice(8)) },
    },
  ],
  ({ place, random, today, text }) => [
    createClosure,
    {
      siteIds: [place.siteId],
      firstDay: today,
      lastDay: addDays(today, random.between(0, 7)),
      reason: text,
    },
  ],
  ({ any, agentId, random, today }) => [
    createHandover,
    {
      userId: any('assignments')?.agentIds[0],
      from: addDays(today, random.between(0, 2)),
      toUserId: random.chance(0.7) ? agentId : null,
    },
  ],
  ({ any, agentId }) => {
    const { id, date, agentIds } = any('assignments') ?? {};
    return [
      askCover,
      {
        userId: agentId,
        absenteeId: agentIds?.[0],
        visits: [{ assignmentId: id, date }],
      },
    ];
  },
  scene => scene.random.oneOf(CALENDAR_ACTIONS)(scene),
];

export const answerAnyCover = changeAny(answerCover, ({ random }) => ({
  status: random.oneOf(['accepted', 'declined']),
}));

const advanceTo = ({ clock }, date, time) =>
  clock.advance(
    (Date.parse(instantOf(date, time, TIME_ZONE)) - Date.parse(clock.now())) /
      60_000,
  );

const workVisit = async (device, { assignmentId, date }, { server }) => {
  advanceTo(server, date, '08:00');
  const id = await device.submit(startVisit, { assignmentId, date });
  advanceTo(server, date, '10:00');
  await device.submit(changeStatus, { id, status: 'done' });
};

/**
 * An agent works two days offline, while a manager closes the site on the first and
 * hands the series over from the second. Both days must be kept, each with its flag.
 */
export const simulateUnseenPlanChanges = async (devices, world) => {
  const { server, company, crew } = world;
  const [leaver, successor] = crew.people;
  const [agentDevice, managerDevice] = [leaver, company.manager].map(user =>
    devices.find(({ person }) => person === user),
  );
  const closedDay = addDays(dateAt(server.clock.now(), TIME_ZONE), 1);
  const handoverDay = addDays(closedDay, 1);
  const { id: siteId } = await company.manager.create('sites', {
    name: 'Maple School',
  });
  const { id: assignmentId } = await company.plan({
    siteId,
    sectorId: siteId,
    agentIds: [leaver.id],
    date: closedDay,
    weeklyRepeat: true,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  });
  await heal(agentDevice, world);
  await heal(managerDevice, world);

  agentDevice.loss = 1;
  await managerDevice.submit(createClosure, {
    siteIds: [siteId],
    firstDay: closedDay,
    lastDay: closedDay,
    reason: 'Exams',
  });
  await managerDevice.submit(createHandover, {
    userId: leaver.id,
    from: handoverDay,
    toUserId: successor.id,
  });
  await managerDevice.sync();
  await workVisit(agentDevice, { assignmentId, date: closedDay }, world);
  await workVisit(agentDevice, { assignmentId, date: handoverDay }, world);
  await heal(agentDevice, world);

  const { items } = await company.manager.read(
    `/hours?from=${closedDay}&to=${handoverDay}&siteId=${siteId}&userId=${leaver.id}`,
  );
  assert.deepEqual(
    items.map(({ workedMin, flags }) => [workedMin, flags]),
    [
      [120, ['plan_changed']],
      [120, ['off_crew']],
    ],
    'Work on a closed or handed-over day was lost, or not flagged',
  );
  await checkCache(agentDevice);
};
