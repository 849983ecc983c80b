import { addDays, mondayOf } from '@tidyround/domain/time/dates';

const FIXED_HOLIDAYS = {
  '01-01': 'New Year’s Day',
  '05-01': 'May Day',
  '12-25': 'Christmas Day',
};

const planMonthlyWork = async (
  { create, at, day, people, placeOf },
  closedTuesday,
) => {
  const plan = fields =>
    create(people.karim, at(-3, '10:00'), 'assignments', {
      start: '13:00',
      end: '16:00',
      ...fields,
    });
  const ordinal = Math.ceil(Number(closedTuesday.slice(8)) / 7);
  await plan({
    ...placeOf('Corn Exchange', ''),
    agentIds: [people.tom.id],
    date: day(2),
    monthlyRepeat: {
      everyMonths: 1,
      weekday: 2,
      ordinal: ordinal > 4 ? -1 : ordinal,
    },
  });
  await plan({
    ...placeOf('Corn Exchange', 'Entrance hall'),
    agentIds: [],
    date: day(2),
    monthlyRepeat: { everyMonths: 3, weekday: 6, ordinal: -1 },
  });
};

/** Adds monthly work, a closure, holidays, a second employer and a leaver, all after today. */
export const addCalendar = async demo => {
  const { create, edit, at, day, today, people, placeOf } = demo;
  const { elise: manager, karim, jo, rita } = people;
  const instant = at(-3, '11:00');
  const { siteId } = placeOf('Corn Exchange', '');
  const firstDay = mondayOf(day(28));
  const year = Number(today.slice(0, 4));

  await planMonthlyWork(demo, addDays(firstDay, 1));
  await create(manager, instant, 'closures', {
    siteIds: [siteId],
    firstDay,
    lastDay: addDays(firstDay, 4),
    reason: 'Building works',
  });
  for (const [monthAndDay, name] of Object.entries(FIXED_HOLIDAYS)) {
    const date = [year, year + 1, year + 2]
      .map(each => `${each}-${monthAndDay}`)
      .find(each => each > day(1));
    await create(manager, instant, 'holidays', { date, name });
  }
  await edit(manager, instant, 'sites', siteId, { closedOnHolidays: true });
  await create(karim, instant, 'unavailabilities', {
    userId: jo.id,
    weekdays: [6, 7],
    note: 'Second employer',
  });
  await edit(manager, instant, 'users', rita.id, { lastDay: day(24) });
};
