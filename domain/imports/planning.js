import { createAssignment } from '../planning/assignments.js';
import { editAssignment } from '../planning/editAssignment.js';
import { createPlan } from '../planning/overlaps.js';
import { isRepeating, listVisits } from '../planning/visits.js';
import { refuseFields } from '../records/refusal.js';
import { addDays, getWeekday } from '../time/dates.js';
import { createDirectory } from './directory.js';
import { onlyMatch } from './matching.js';
import { createPlaces } from './places.js';
import { compareWithSeries, getReplacedValues } from './planChanges.js';
import { createSeriesIndex } from './seriesIndex.js';

// Tried in order, because "Diallo, Awa" and "Ortega y Gasset" are one person each.
const SEPARATORS = [/[\n;؛|]/, /[/+&]/, /[,،]/, / (?:and|et|y|e) /i];

const parseCrew = (text, directory, [separator, ...finer] = SEPARATORS) => {
  const user = onlyMatch(directory.called(text.trim()), 'agents');
  if (user || !separator) return [user?.id];
  return text
    .split(separator)
    .filter(part => part.trim())
    .flatMap(part => parseCrew(part, directory, finer));
};

const readMonthlyRepeat = ({
  date,
  days,
  everyWeeks,
  everyMonths,
  weekOfMonth,
  dayOfMonth,
}) => {
  if ((everyMonths ?? weekOfMonth ?? dayOfMonth) === undefined) return null;
  const hasWeek = weekOfMonth !== undefined;
  refuseFields({
    everyWeeks: everyWeeks && 'one_monthly_rule',
    days: days?.length > 1 && 'one_monthly_rule',
    dayOfMonth: hasWeek && dayOfMonth && 'one_monthly_rule',
    weekOfMonth: days && !hasWeek && 'required',
  });
  const rule = hasWeek
    ? { weekday: days?.[0] ?? getWeekday(date), ordinal: weekOfMonth }
    : { day: dayOfMonth ?? Number(date.slice(8)) };
  return { everyMonths: everyMonths ?? 1, ...rule };
};

/** Returns the input of `createAssignment` that `row` describes. */
const readInput = (row, { directory, places }) => {
  const site = places.siteNamed(row.site);
  const sector = site && places.sectorNamed(site, row.sector);
  const crew = row.agents ? parseCrew(row.agents, directory) : [];
  refuseFields({
    site: !site && 'unknown_site',
    sector: site && !sector && 'unknown_sector',
    agents: crew.includes(undefined) && 'unknown_person',
  });
  const monthlyRepeat = readMonthlyRepeat(row);
  const isWeekly =
    row.days || row.everyWeeks || (row.until && row.until !== row.date);
  return {
    siteId: site.id,
    sectorId: sector.id,
    agentIds: crew,
    date: row.date,
    start: row.start,
    end: row.end,
    endsNextDay: row.endsNextDay ?? false,
    weeklyRepeat: Boolean(isWeekly && !monthlyRepeat),
    weekdays: row.days,
    everyWeeks: row.everyWeeks ?? 1,
    monthlyRepeat,
    repeatUntil: row.until ?? null,
  };
};

const createRowSaver = context => {
  const { records, applyFrom, newId, create, write, annotateRow, skipRow } =
    context;
  const directory = createDirectory(records.all('users'));
  const places = createPlaces(records);
  const seriesIndex = createSeriesIndex(records);
  // A series that an earlier row describes is not changed by a later one.
  const describedIds = new Set();
  const editedIds = new Set();

  const addSeries = input => {
    const assignment = create(createAssignment, input);
    seriesIndex.add(assignment);
    describedIds.add(assignment.seriesId);
  };

  /** Plans the visits of `input` from `from` to `to`. Returns false if it has none. */
  const addVisits = (input, from, to = input.repeatUntil) => {
    const plan = createPlan({ ...input, repeatUntil: to });
    const [visit] = listVisits(plan, { from, limit: 1 });
    if (visit) addSeries({ ...input, date: visit.date, repeatUntil: to });
    return Boolean(visit);
  };

  // A series cannot start earlier, so the visits before it become a series of their own.
  const addEarlierVisits = (input, matches) => {
    const [firstDate] = matches.map(match => match.firstDate).sort();
    if (isRepeating(input)) addVisits(input, applyFrom, addDays(firstDate, -1));
  };

  const applyChanges = (input, match, isIncluded) => {
    const { current, scope, changes } = match;
    describedIds.add(current.seriesId);
    annotateRow({ replaces: getReplacedValues(records, match) });
    if (match.isOutdated && !isIncluded) return skipRow('outdated');
    if (match.hasOtherAgents && !isIncluded) return skipRow('other_agents');
    if (!match.isOpen) {
      const from = isRepeating(current) ? applyFrom : addDays(current.date, 1);
      if (!isRepeating(input) || !addVisits(input, from)) skipRow('locked');
      return;
    }
    write(editAssignment, current.id, { ...scope, ...changes, newId: newId() });
    editedIds.add(current.seriesId);
    addEarlierVisits(input, [match]);
  };

  return (row, { isIncluded }) => {
    const input = readInput(row, { directory, places });
    const plan = createPlan(input);
    const matches = seriesIndex
      .findOverlapping(plan)
      .flatMap(part => compareWithSeries(part, plan, context) ?? []);
    const candidates = matches.filter(
      ({ current }) => !describedIds.has(current.seriesId),
    );

    // Two rows with nobody on them are two vacancies.
    const unchanged = (plan.agentIds.length > 0 ? matches : candidates).filter(
      match => match.isUnchanged,
    );
    if (unchanged.length > 0) {
      const { current } =
        unchanged.find(match => !match.hasOtherAgents) ?? unchanged[0];
      describedIds.add(current.seriesId);
      return addEarlierVisits(input, matches);
    }
    if (candidates.length === 0) {
      const followsEdit = matches.some(({ current }) =>
        editedIds.has(current.seriesId),
      );
      return followsEdit ? addVisits(input, applyFrom) : addSeries(input);
    }
    const open = candidates.filter(match => match.isOpen);
    if (open.length > 1) return skipRow('several_series');
    return applyChanges(input, open[0] ?? candidates[0], isIncluded);
  };
};

export const planning = {
  readEntities: ['users', 'sites', 'sectors'],
  mainEntities: ['assignments'],
  columnOfField: {
    'assignments.agentIds': 'agents',
    'assignments.weekdays': 'days',
    'assignments.repeatUntil': 'until',
    'assignments.on': 'date',
    'assignments.monthlyRepeat': 'everyMonths',
    'assignments.monthlyRepeat.everyMonths': 'everyMonths',
  },
  createRowSaver,
};
