import { addDays, mondayOf } from '@tidyround/domain/time/dates';
import { getLastMonth } from '@tidyround/domain/time/months';

const FIXED_HOLIDAYS = {
  '01-01': 'New Year’s Day',
  '05-01': 'May Day',
  '12-25': 'Christmas Day',
};

const getDayOfMonth = date => Number(date.slice(8));

const listHolidays = ({ today, day, historyDays }) => {
  const currentYear = Number(today.slice(0, 4));
  const fixedHolidays = [currentYear - 1, currentYear, currentYear + 1].flatMap(
    year =>
      Object.entries(FIXED_HOLIDAYS).map(([monthAndDay, name]) => ({
        date: `${year}-${monthAndDay}`,
        name,
      })),
  );
  return [
    ...fixedHolidays.filter(({ date }) => date >= day(-historyDays)),
    // Gives last month's payroll holiday hours, whatever the date.
    { date: mondayOf(`${getLastMonth(today)}-21`), name: 'Town festival' },
  ];
};

/** Plans a monthly series that falls on `closedTuesday`, and a quarterly one with nobody on it. */
const planMonthlyWork = async (
  { create, at, day, people, placeOf },
  closedTuesday,
) => {
  const planSeries = fields =>
    create(people.karim, at(-3, '10:00'), 'assignments', {
      date: day(2),
      start: '13:00',
      end: '16:00',
      ...fields,
    });
  const ordinal = Math.ceil(getDayOfMonth(closedTuesday) / 7);
  await planSeries({
    ...placeOf('Corn Exchange'),
    agentIds: [people.tom.id],
    monthlyRepeat: {
      everyMonths: 1,
      weekday: 2,
      ordinal: ordinal > 4 ? -1 : ordinal,
    },
  });
  await planSeries({
    ...placeOf('Central Depot'),
    agentIds: [],
    monthlyRepeat: { everyMonths: 3, day: getDayOfMonth(day(2)) },
  });
};

/** Adds holidays, closures and monthly work, and returns `isClosed(visit)` for visits up to today. */
export const addCalendar = async demo => {
  const { create, edit, at, day, historyDays, people, placeOf } = demo;
  const { siteId } = placeOf('Corn Exchange');

  const holidays = listHolidays(demo);
  const listedAt = at(-historyDays - 5, '11:00');
  for (const holiday of holidays) {
    await create(people.elise, listedAt, 'holidays', holiday);
  }
  await edit(people.elise, listedAt, 'sites', siteId, {
    closedOnHolidays: true,
  });

  const closeSite = (site, firstDay, dayCount, reason) =>
    create(people.elise, at(-3, '11:00'), 'closures', {
      siteIds: [placeOf(site).siteId],
      firstDay,
      lastDay: addDays(firstDay, dayCount - 1),
      reason,
    });
  const closedMonday = mondayOf(day(28));
  await planMonthlyWork(demo, addDays(closedMonday, 1));
  await closeSite('Corn Exchange', closedMonday, 5, 'Building works');
  await closeSite('Town Library', mondayOf(day(7)), 2, 'Stocktaking');

  return {
    isClosed: visit =>
      visit.assignment.siteId === siteId &&
      holidays.some(({ date }) => date === visit.date),
  };
};
