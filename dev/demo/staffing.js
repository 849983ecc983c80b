import { expandVisits } from '@tidyround/domain/planning/visits';
import { addDays } from '@tidyround/domain/time/dates';
import { getLastMonth } from '@tidyround/domain/time/months';
import { instantOf } from '@tidyround/domain/time/zone';

const addLastMonthsLeave = async ({
  create,
  edit,
  today,
  timeZone,
  people,
}) => {
  const { sofia, pavel } = people;
  const firstDay = `${getLastMonth(today)}-08`;
  const filedAt = instantOf(addDays(firstDay, -12), '10:00', timeZone);
  const { id } = await create(pavel, filedAt, 'requests', {
    type: 'absence',
    absenceKind: 'paid_leave',
    subject: 'A week with my family',
    firstDay,
    lastDay: addDays(firstDay, 6),
  });
  for (const fields of [
    { status: 'in_progress' },
    { status: 'resolved', outcome: 'accepted' },
    { status: 'closed' },
  ]) {
    await edit(sofia, filedAt, 'requests', id, fields);
  }
};

/** Asks Samira to take the last visit of Lena's leave. The others stay to cover. */
const askForCover = async ({ create, list, at, people, assignments }) => {
  const { elise, karim, lena, samira } = people;
  const [{ firstDay, lastDay }] = await list(elise, 'requests', {
    authorId: lena.id,
  });
  const rounds = assignments.filter(({ agentIds }) =>
    agentIds.includes(lena.id),
  );
  const { assignment, date } = expandVisits(rounds, firstDay, lastDay).at(-1);
  await create(karim, at(-1, '17:50'), 'cover-requests', {
    userId: samira.id,
    absenteeId: lena.id,
    visits: [{ assignmentId: assignment.id, date }],
  });
};

const replaceLeaver = async ({ create, edit, at, day, people }) => {
  const { elise, sofia, rita, yusuf } = people;
  await edit(elise, at(-3, '11:00'), 'users', rita.id, { lastDay: day(24) });
  await create(sofia, at(-2, '09:30'), 'handovers', {
    userId: rita.id,
    from: day(25),
    toUserId: yusuf.id,
  });
};

/** Adds past leave, a cover request, a leaver's handover and a second employer's days. */
export const addStaffing = async demo => {
  const { create, at, people } = demo;
  await addLastMonthsLeave(demo);
  await askForCover(demo);
  await replaceLeaver(demo);
  await create(people.karim, at(-3, '11:00'), 'unavailabilities', {
    userId: people.jo.id,
    weekdays: [6, 7],
    note: 'Second employer',
  });
};
