import { createAssignment } from '../planning/assignments.js';
import { refuseFields } from '../records/refusal.js';
import { getWeekday } from '../time/dates.js';
import { createDirectory } from './directory.js';
import { onlyMatch } from './matching.js';
import { createPlaces } from './places.js';

// Tried in turn, because "Diallo, Awa" and "Ortega y Gasset" are one person each.
const SEPARATORS = [/[\n;؛|]/, /[/+&]/, /[,،]/, / (?:and|et|y|e) /i];

const crewIn = (text, directory, [separator, ...finer] = SEPARATORS) => {
  const user = onlyMatch(directory.called(text.trim()), 'agents');
  if (user || !separator) return [user?.id];
  return text
    .split(separator)
    .filter(part => part.trim())
    .flatMap(part => crewIn(part, directory, finer));
};

// One per person, so that a crew that has changed since is not planned again.
const shiftsOf = (plan, agentIds) => {
  const { siteId, sectorId, date, start, end } = plan;
  const weekdays = [...(plan.weekdays ?? [getWeekday(date)])].sort();
  return agentIds.map(id =>
    [id, siteId, sectorId, date, start, end, weekdays].join(),
  );
};

const start = ({ records, create }) => {
  const directory = createDirectory(records.all('users'));
  const places = createPlaces(records);
  const planned = new Set(
    records
      .all('assignments')
      .flatMap(plan =>
        shiftsOf(plan, [...plan.agentIds, ...plan.formerAgentIds]),
      ),
  );

  return row => {
    const site = places.siteNamed(row.site);
    const sector = site && places.sectorNamed(site, row.sector);
    const crew = crewIn(row.agents, directory);
    refuseFields({
      site: !site && 'unknown_site',
      sector: site && !sector && 'unknown_sector',
      agents:
        (crew.length === 0 || crew.includes(undefined)) && 'unknown_person',
    });

    const plan = {
      siteId: site.id,
      sectorId: sector.id,
      date: row.date,
      start: row.start,
      end: row.end,
      endsNextDay: row.endsNextDay,
      weeklyRepeat: Boolean(
        row.days || row.everyWeeks || (row.until && row.until !== row.date),
      ),
      weekdays: row.days,
      everyWeeks: row.everyWeeks,
      repeatUntil: row.until,
    };
    const shifts = shiftsOf(plan, crew);
    const agentIds = crew.filter((id, index) => !planned.has(shifts[index]));
    if (agentIds.length > 0) create(createAssignment, { ...plan, agentIds });
    shifts.forEach(shift => planned.add(shift));
  };
};

export const planning = {
  reads: ['users', 'sites', 'sectors'],
  makes: ['assignments'],
  columnOfField: {
    'assignments.agentIds': 'agents',
    'assignments.weekdays': 'days',
    'assignments.repeatUntil': 'until',
  },
  start,
};
