import { addMinutes, mondayOf } from '@tidyround/domain/time/dates';

export const startTap = ({ assignment, date }, updatedAt, fields) => ({
  method: 'POST',
  path: '/interventions',
  body: { assignmentId: assignment.id, date, updatedAt, ...fields },
});

export const tap = ({ id }, updatedAt, fields) => ({
  method: 'PATCH',
  path: `/interventions/${id}`,
  body: { ...fields, updatedAt },
});

/** A usual day on a visit: about on time, now and then a break or a task left out. */
export const buildOrdinaryTaps = (
  visit,
  tasks,
  { random, today, getScannedCode },
) => {
  const isLate = visit.date < today && random.chance(0.06);
  const delay = isLate ? random.between(16, 35) : random.between(-6, 6);
  const start = addMinutes(visit.startsAt, delay);
  const end = addMinutes(visit.endsAt, delay + random.between(-9, 10));
  const after = minutes => addMinutes(start, minutes);
  const doneTasks = random.chance(0.05) ? tasks.slice(0, -1) : tasks;
  const hasBreak = visit.date < today && random.chance(0.2);

  return [
    startTap(visit, start, { siteCode: getScannedCode(visit) }),
    visit.date === today &&
      tap(visit, after(20), { doneTasks: tasks.slice(0, 1) }),
    hasBreak && tap(visit, after(50), { status: 'paused' }),
    hasBreak &&
      tap(visit, after(random.between(55, 62)), { status: 'in_progress' }),
    tap(visit, addMinutes(end, -1), { doneTasks }),
    tap(visit, end, { status: 'done' }),
  ].filter(Boolean);
};

const sendBatch = async (demo, person, taps) => {
  const tapTimes = taps.map(({ body }) => body.updatedAt).sort();
  demo.travelTo(tapTimes.at(-1));
  const results = await demo.context.store.write(demo.callerOf(person), taps);
  const refused = results.find(({ status }) => status >= 300);
  if (refused)
    throw new Error(`A demo tap gave ${JSON.stringify(refused.body)}`);
};

/** Sends the `taps` that have happened by now, a week at a time so that none is `received_late`. */
export const sendTaps = async (demo, person, taps) => {
  const pastTaps = taps.filter(({ body }) => body.updatedAt <= demo.now);
  const getWeek = ({ body }) => mondayOf(body.updatedAt.slice(0, 10));
  for (const week of new Set(pastTaps.map(getWeek).sort())) {
    const weekTaps = pastTaps.filter(pastTap => getWeek(pastTap) === week);
    await sendBatch(demo, person, weekTaps);
  }
};
