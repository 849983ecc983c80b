import { findLatestStarted } from '../contracts/inForce.js';
import { findTerms } from '../contracts/siteContracts.js';
import { isRepeating, listVisits } from '../planning/visits.js';
import { byName, sortBy } from '../text/sorting.js';
import { addDays } from '../time/dates.js';
import { personKey } from './directory.js';
import { lookupBy } from './matching.js';
import { toRowValues } from './planChanges.js';
import { TASK_SEPARATORS } from './sites.js';

// The inverse of the importers: an organisation's current records as the cells of their files.

const getWord = (t, name) => t(`imports.words.${name}`).split(',')[0];

const formatHours = minutes =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

const formatCents = cents => (cents / 100).toFixed(2);

const isCurrentMember = ({ active, role }) => active && role !== null;

const formatTasks = tasks =>
  tasks.map(task => task.replace(TASK_SEPARATORS, ',')).join('\n');

/** A login is unique on a server, so it is given only where nothing else tells namesakes apart. */
const createLoginSelector = records => {
  const namesakes = lookupBy(
    records.all('users').filter(isCurrentMember),
    'displayName',
    personKey,
  );
  return ({ displayName, staffNumber, login }) =>
    !staffNumber && namesakes.find(displayName).length > 1 ? login : null;
};

const listPeopleRows = ({ records, today, t }) => {
  const selectLogin = createLoginSelector(records);
  const listTeams = ({ id, role, teamId }) =>
    role === 'supervisor'
      ? records.where('teams', { supervisorId: id })
      : [records.get('teams', teamId)];

  return sortBy(
    records.all('users').filter(isCurrentMember),
    user => user.displayName,
  ).map(user => {
    const contract = findLatestStarted(
      records.where('work-contracts', { userId: user.id }),
      today,
    );
    return {
      name: user.displayName,
      role: getWord(t, user.role),
      team: listTeams(user)
        .flatMap(team => (team?.active ? team.name : []))
        .sort()
        .join('; '),
      staffNumber: user.staffNumber,
      phone: user.phone,
      email: user.email,
      login: selectLogin(user),
      language: user.locale,
      contractHours: contract && formatHours(contract.weeklyMin),
    };
  });
};

const listSiteRows = ({ records, today }) =>
  byName(records.where('sites', { active: true })).flatMap(site => {
    const terms = findTerms(
      records.where('site-contracts', { siteId: site.id }),
      today,
    );
    const sectors = records
      .where('sectors', { siteId: site.id })
      .filter(({ id, active }) => active && id !== site.id);
    return [
      {
        site: site.name,
        address: site.addressText,
        client: site.clientName,
        tasks: formatTasks(records.get('sectors', site.id).tasks),
        instructions: records.get('site-instructions', site.id)?.text,
        soldHours: terms && formatHours(terms.soldMinPerMonth),
        monthlyPrice: terms && formatCents(terms.monthlyPriceCents),
        hourlyCost: terms && formatCents(terms.hourlyCostCents),
      },
      ...byName(sectors).map(({ name, tasks }) => ({
        site: site.name,
        sector: name,
        tasks: formatTasks(tasks),
      })),
    ];
  });

const listCatalogueRows = ({ records }) =>
  byName(records.where('catalogue-items', { active: true })).map(
    ({ name, unit }) => ({ item: name, unit }),
  );

/** A row cannot skip a date, so a series is cut into the ranges between its one-day changes. */
const listDateRanges = (part, today) => {
  const gaps = part.skippedDates.filter(date => date >= today).sort();
  return [today, ...gaps.map(date => addDays(date, 1))].flatMap(
    (from, index) => {
      const dayBeforeGap = gaps[index] && addDays(gaps[index], -1);
      const [to] = [dayBeforeGap, part.repeatUntil].filter(Boolean).sort();
      const [visit] = listVisits(part, { from, to, limit: 1 });
      return visit
        ? { date: visit.date, until: isRepeating(part) ? to : null }
        : [];
    },
  );
};

const listPlanningRows = ({ records, today, t }) => {
  const selectLogin = createLoginSelector(records);
  const isCurrent = ({ cancelled, siteId, sectorId }) =>
    !cancelled &&
    records.get('sites', siteId).active &&
    records.get('sectors', sectorId).active;

  const rows = records
    .all('assignments')
    .filter(isCurrent)
    .flatMap(part => {
      const values = toRowValues(records, part);
      const cells = {
        ...values,
        sector: part.sectorId === part.siteId ? null : values.sector,
        agents: part.agentIds
          .map(id => records.get('users', id))
          .filter(isCurrentMember)
          .map(
            user => user.staffNumber ?? selectLogin(user) ?? user.displayName,
          )
          .sort()
          .join('; '),
        days: values.days && [...values.days].sort().join(', '),
        endsNextDay: values.endsNextDay && getWord(t, 'yes'),
        weekOfMonth:
          values.weekOfMonth < 0 ? getWord(t, 'last') : values.weekOfMonth,
      };
      return listDateRanges(part, today).map(range => ({ ...cells, ...range }));
    });
  return sortBy(rows, ({ site, date, start }) => `${site} ${date} ${start}`);
};

/** For each kind of import, a function from `{ records, today, t }` to its rows. */
export const ROW_BUILDERS = {
  people: listPeopleRows,
  sites: listSiteRows,
  catalogue: listCatalogueRows,
  planning: listPlanningRows,
};
