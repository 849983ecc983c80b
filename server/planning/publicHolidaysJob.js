import { HOLIDAY_NAME_LENGTH } from '@tidyround/domain/planning/holidays';
import { refuseFields } from '@tidyround/domain/records/refusal';
import { byName } from '@tidyround/domain/text/sorting';
import { DAY_MS, addDays, datesBetween } from '@tidyround/domain/time/dates';
import Holidays from 'date-holidays';

// The library names most countries only in their own language.
const listCountries = locale => {
  const names = new Intl.DisplayNames(locale, { type: 'region' });
  const codes = Object.keys(new Holidays().getCountries());
  return byName(codes.map(code => ({ code, name: names.of(code) })));
};

const listRegions = (country, locale) => {
  const namesByCode = new Holidays().getStates(country, locale) ?? {};
  return byName(
    Object.entries(namesByCode).map(([code, name]) => ({ code, name })),
  );
};

/** One `{ date, name }` per day: a holiday can last several, and two can share one. */
const listHolidays = ({ country, region, year }, locale) => {
  const calendar = new Holidays(
    { country, state: region },
    { types: ['public'] },
  );
  const namesByDate = new Map();
  for (const holiday of calendar.getHolidays(year, locale)) {
    const firstDay = holiday.date.slice(0, 10);
    const dayCount = Math.max(
      1,
      Math.round((holiday.end - holiday.start) / DAY_MS),
    );
    const lastDay = addDays(firstDay, dayCount - 1);
    for (const date of datesBetween(firstDay, lastDay)) {
      namesByDate.set(date, holiday.name.slice(0, HOLIDAY_NAME_LENGTH));
    }
  }
  return [...namesByDate].map(([date, name]) => ({ date, name }));
};

/** A worker's job, because loading the library would block the event loop for half a second. */
export default (context, { caller, query }) => {
  const { locale } = caller.actor;
  const { country, region } = query;
  const countries = listCountries(locale);
  refuseFields({
    country:
      country && !countries.some(({ code }) => code === country) && 'unknown',
  });
  const regions = country ? listRegions(country, locale) : [];
  refuseFields({
    region: region && !regions.some(({ code }) => code === region) && 'unknown',
  });
  const items = country ? listHolidays(query, locale) : [];
  return { json: { countries, regions, items } };
};
