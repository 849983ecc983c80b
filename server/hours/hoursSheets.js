import { listTotals } from '@tidyround/domain/hours/totals';
import { timeAt } from '@tidyround/domain/time/zone';

const NAME_WIDTH = 26;

const buildColumns = ({ t, records, timeZone }) => {
  const column = (name, valueOf, kind, width) => ({
    title: t(name),
    valueOf,
    kind,
    width,
  });
  const text = (name, valueOf) => column(name, valueOf, 'text', NAME_WIDTH);
  const minutes = field =>
    column(`hours.columns.${field}`, row => row[field], 'whole');
  const time = field =>
    column(
      `hours.columns.${field}`,
      row => row[field] && timeAt(row[field], timeZone),
    );
  const user = id => records.get('users', id);

  const listPersonColumns = (field, getTeamIds) => [
    column('hours.columns.staffNumber', row => user(row[field]).staffNumber),
    text('hours.person', row => user(row[field]).displayName),
    text('fieldNames.teamId', row =>
      getTeamIds(row)
        .map(id => records.get('teams', id)?.name)
        .join(' / '),
    ),
  ];
  const amounts = [
    ...['plannedMin', 'workedMin', 'differenceMin'].map(minutes),
    column('hours.columns.workedHours', row => row.workedMin / 60, 'decimal'),
  ];

  return {
    visits: [
      column('fieldNames.date', row => row.date, 'date', 12),
      ...listPersonColumns('userId', row => [row.teamId]),
      text('fieldNames.siteId', row => records.get('sites', row.siteId).name),
      ...['startedAt', 'endedAt'].map(time),
      ...amounts,
      text('hours.columns.flags', ({ flags }) =>
        flags.map(flag => t(`hours.flags.${flag}`)).join(' / '),
      ),
      minutes('recordedMin'),
      text('hours.columns.reason', row => row.correction?.reason),
      text('hours.columns.by', row => user(row.correction?.by)?.displayName),
      text(
        'hours.absence',
        ({ absenceKind }) =>
          absenceKind && t(`requests.absenceKinds.${absenceKind}`),
      ),
    ],
    people: [
      ...listPersonColumns('id', row => row.teamIds),
      ...amounts,
      minutes('absenceMin'),
    ],
    sites: [text('fieldNames.siteId', row => row.name), ...amounts],
    weeks: [column('hours.week', row => row.id, 'date', 12), ...amounts],
  };
};

/** Every entry on the first sheet, then the totals by person, site and week. */
export const buildHoursSheets = (entries, context) =>
  Object.entries(buildColumns(context)).map(([view, columns]) => ({
    name: context.t(`hours.views.${view}`),
    columns,
    rows:
      view === 'visits' ? entries : listTotals(context.records, entries, view),
  }));
