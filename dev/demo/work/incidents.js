import { workTimeId } from '@tidyround/domain/interventions/workTimes';
import { addMinutes } from '@tidyround/domain/time/dates';
import { sendTaps, startTap, tap } from './taps.js';

const DONE = { status: 'done' };

/** The few visits that went wrong, which leave hours to review. Gives those visits. */
export const addIncidents = async (demo, rounds) => {
  const { edit, day, people } = demo;
  const { karim, sofia, awa, maria, tom, ines } = people;

  const incident = async (
    person,
    daysAgo,
    minutes,
    closing,
    closer = person,
  ) => {
    const visit = rounds.findLast(
      ({ assignment, date }) =>
        date <= day(-daysAgo) && assignment.agentIds.join() === person.id,
    );
    const start = addMinutes(visit.startsAt, 2);
    await sendTaps(demo, person, [startTap(visit, start)]);
    await sendTaps(demo, closer, [
      tap(visit, addMinutes(start, minutes), closing),
    ]);
    return visit;
  };

  const correct = (visit, person, fields) =>
    edit(
      karim,
      addMinutes(visit.endsAt, 18 * 60),
      'work-times',
      workTimeId(visit.id, person.id),
      fields,
    );

  const forgotten = await incident(awa, 9, 385, DONE);
  await correct(forgotten, awa, {
    workedMin: 120,
    reason: 'Forgot to complete',
  });
  return [
    forgotten,
    await incident(ines, 5, 330, DONE, sofia),
    await incident(tom, 3, 18, {
      status: 'cancelled',
      cancelReason: 'No access to the site',
    }),
    await incident(maria, 2, 312, DONE),
  ];
};
