import { addDays, addMinutes, mondayOf } from '@tidyround/domain/time/dates';
import { randomUUID } from 'node:crypto';

const WORKDAYS = [1, 2, 3, 4, 5];
const EVERY_DAY = [...WORKDAYS, 6, 7];

const ROUNDS = {
  karim: [
    [['awa'], 'Harbour Point', 'Floor 2 offices', '08:00', '10:00', EVERY_DAY],
    [['awa'], 'Linden Clinic', 'Reception', '10:30', '12:30', EVERY_DAY],
    [['awa'], 'Maple School', 'Gym', '14:00', '16:00', WORKDAYS],
    [
      ['maria', 'jo'],
      'Corn Exchange',
      'Entrance hall',
      '06:00',
      '08:00',
      WORKDAYS,
    ],
    [['jo'], 'Central Depot', '', '22:00', '02:00', [1, 2, 3, 4]],
    [['lena'], 'Maple School', 'Canteen', '11:00', '13:00', WORKDAYS],
    [['maria'], 'Town Library', 'Reading room', '17:30', '20:00', WORKDAYS],
    [['maria'], 'Town Library', '', '09:00', '12:00', [6]],
    [['tom'], 'Linden Clinic', 'Consulting rooms', '07:30', '09:30', WORKDAYS],
    [['tom'], 'Harbour Point', 'Washrooms', '18:00', '20:00', [1, 3, 5]],
  ],
  sofia: [
    [['ines'], 'Riverside Hotel', 'Lobby', '05:30', '08:00', WORKDAYS],
    [
      ['rita'],
      'Riverside Hotel',
      'Breakfast room',
      '11:00',
      '13:00',
      [2, 4, 6, 7],
    ],
    [
      ['pavel', 'yusuf'],
      'Foundry Studios',
      'Open space',
      '18:30',
      '21:00',
      [1, 3, 5],
    ],
  ],
};

const changeNextWeek = async (
  { edit, at, day, people, placeOf },
  assignments,
) => {
  const nextWeek = weekday => addDays(mondayOf(day(7)), weekday - 1);
  const change = (site, sector, weekday, fields) => {
    const { sectorId } = placeOf(site, sector);
    const { id } = assignments.find(round => round.sectorId === sectorId);
    return edit(people.karim, at(-1, '16:20'), 'assignments', id, {
      scope: 'day',
      on: nextWeek(weekday),
      newId: randomUUID(),
      ...fields,
    });
  };
  await change('Maple School', 'Gym', 3, {
    cancelled: true,
    cancelReason: 'The gym is set up for exams',
  });
  await change('Harbour Point', 'Washrooms', 3, { date: nextWeek(4) });
};

// The studio writes without syncing, so no phone would ever have been heard from.
const hearFromPhones = ({ context, now, people }) =>
  context.pool.query(
    'update accounts set last_contact_at = $1 where org_id = $2',
    [addMinutes(now, -95), people.karim.orgId],
  );

/** Plans the weekly rounds from the start of the history, and returns their `assignments`. */
export const planRounds = async demo => {
  const { create, at, day, historyDays, people, placeOf } = demo;
  const assignments = [];
  for (const [planner, rounds] of Object.entries(ROUNDS)) {
    for (const [crew, site, sector, start, end, weekdays] of rounds) {
      assignments.push(
        await create(
          people[planner],
          at(-historyDays - 6, '10:00'),
          'assignments',
          {
            ...placeOf(site, sector),
            agentIds: crew.map(name => people[name].id),
            date: day(-historyDays),
            start,
            end,
            endsNextDay: end < start,
            weeklyRepeat: true,
            weekdays,
          },
        ),
      );
    }
  }
  await changeNextWeek(demo, assignments);
  await hearFromPhones(demo);
  return { assignments };
};
