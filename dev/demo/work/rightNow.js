import { addMinutes } from '@tidyround/domain/time/dates';
import { dateAt, timeAt } from '@tidyround/domain/time/zone';

const QUARTER_MS = 15 * 60_000;

/**
 * Sees to it that, at any hour, one visit is running, one has had no start and
 * Awa has one to start. Where the rounds lack one, it plans a one-off.
 */
export const planAroundNow = async (demo, rounds) => {
  const { create, at, people, placeOf, now, today, timeZone } = demo;
  const { karim, awa, maria, jo, tom } = people;
  const quarter = new Date(
    Math.floor(Date.parse(now) / QUARTER_MS) * QUARTER_MS,
  ).toISOString();

  const plan = (person, place, minutesFromNow) => {
    const startsAt = addMinutes(quarter, minutesFromNow);
    const start = timeAt(startsAt, timeZone);
    const end = timeAt(addMinutes(startsAt, 120), timeZone);
    return create(karim, at(-2, '16:20'), 'assignments', {
      ...place,
      agentIds: [person.id],
      date: dateAt(startsAt, timeZone),
      start,
      end,
      endsNextDay: end < start,
    });
  };

  const roundsOf = ({ id }) =>
    rounds.filter(
      ({ assignment, date, endsAt }) =>
        assignment.agentIds.includes(id) && date <= today && endsAt > now,
    );
  const isWellUnderWay = ({ startsAt, endsAt }) =>
    addMinutes(startsAt, 20) < now && now < addMinutes(endsAt, -30);

  const tomsRounds = roundsOf(tom).filter(({ startsAt }) => startsAt < now);
  if (!tomsRounds.some(isWellUnderWay)) {
    await plan(tom, placeOf('Corn Exchange'), -30);
  }
  if (roundsOf(awa).length === 0) {
    const isNearMidnight = timeAt(now, timeZone) >= '23:30';
    await plan(
      awa,
      placeOf('Harbour Point', 'Washrooms'),
      isNearMidnight ? 0 : 30,
    );
  }
  const extraAssignments = [maria, jo].flatMap(roundsOf).some(isWellUnderWay)
    ? []
    : [await plan(jo, placeOf('Maple School', 'Canteen'), -45)];

  return { extraAssignments, unstarted: [...roundsOf(awa), ...tomsRounds] };
};
