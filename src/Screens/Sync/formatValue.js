import { subjectOf } from '@tidyround/domain/preferences/layout';
import { date, instant } from '@tidyround/domain/records/fields';
import { joinList } from '@tidyround/domain/text/joinList';
import {
  capitalise,
  formatMinutes,
} from '@tidyround/domain/translations/formats';
import { LANGUAGE_NAMES } from '@tidyround/domain/translations/languages';
import { CATEGORY_LISTS } from '../Notifications/getNotificationRoute.js';
import { formatMonthlyDay, formatWeekday } from '../Planning/dayNames.js';

// Ids, versions and settings, which hold no text that the author could lose.
const HIDDEN_FIELDS = [
  ...[
    'id',
    'isUndo',
    'newId',
    'base',
    'updatedAt',
    'scope',
    'adHoc',
    'pushTokens',
    'read',
  ],
  ...['deviceId', 'sequence', 'clockWasSetBack', 'visitSnapshot', 'siteCode'],
  ...['assignmentId', 'checkId', 'recheckOf', 'previousId'],
  ...['requestId', 'reportId', 'visit'],
  ...[
    'confirmedFor',
    'insteadOf',
    'keptAt',
    'fingerprint',
    'announcementId',
    'revision',
    'dashboardWidgets',
    'sidebarPins',
    'notifyCategories',
    'theme',
  ],
];

/** Whether "Not sent" shows this field of a write. */
export const isContent = name => !HIDDEN_FIELDS.includes(name);

const createNameFormatter =
  entity =>
  (id, { records, t }) => {
    const record = records.get(entity, id);
    return record?.name ?? record?.displayName ?? t('sync.unknownRecord');
  };

const formatUserName = createNameFormatter('users');

const formatAssignmentSite = (id, context) =>
  createNameFormatter('sites')(
    context.records.get('assignments', id)?.siteId,
    context,
  );

const formatCents = (cents, { format }) => format.number(cents / 100);

const formatDuration = (minutes, { t }) => formatMinutes(minutes, t);

const FORMATTERS_BY_FIELD = {
  siteId: createNameFormatter('sites'),
  sectorId: createNameFormatter('sectors'),
  teamId: createNameFormatter('teams'),
  agentId: formatUserName,
  agentIds: formatUserName,
  assigneeId: formatUserName,
  onBehalfOf: formatUserName,
  supervisorId: formatUserName,
  userId: formatUserName,
  absenteeId: formatUserName,
  toUserId: formatUserName,
  siteIds: createNameFormatter('sites'),
  visits: ({ assignmentId, date: day }, context) =>
    `${formatAssignmentSite(assignmentId, context)} · ${context.format.date(day, 'full')}`,
  exceptions: ({ assignmentId, toUserId }, context) =>
    `${formatAssignmentSite(assignmentId, context)} · ${toUserId ? formatUserName(toUserId, context) : context.t('handovers.nobody')}`,
  monthlyRepeat: (repeat, context) =>
    `${formatMonthlyDay(repeat, context)} · ${context.t('repeats.everyMonths', { count: repeat.everyMonths })}`,
  interventionId: (id, context) =>
    createNameFormatter('sites')(
      context.records.get('interventions', id)?.siteId,
      context,
    ),
  lines: ({ itemId, qty }, context) =>
    `${qty} × ${createNameFormatter('catalogue-items')(itemId, context)}`,
  items: ({ label, rating, note }) =>
    `${label} · ${rating}/5${note ? ` · ${note}` : ''}`,
  signature: ({ name }) => name,
  weekdays: (weekday, { format }) => formatWeekday(weekday, format),
  durationMin: formatDuration,
  workedMin: formatDuration,
  breakMin: formatDuration,
  weeklyMin: formatDuration,
  fullTimeWeeklyMin: formatDuration,
  soldMinPerMonth: formatDuration,
  monthlyPriceCents: formatCents,
  hourlyCostCents: formatCents,
  dashboardWidgets: (name, { t }) =>
    t(`home.widgets.${subjectOf(name)}`, { defaultValue: name }),
  sidebarPins: (name, { t }) =>
    t(`menu.${capitalise(subjectOf(name))}`, { defaultValue: name }),
  notifyCategories: (isEnabledByCategory, { t }) =>
    joinList(
      Object.entries(CATEGORY_LISTS)
        .filter(([category]) => isEnabledByCategory[category])
        .map(([, listName]) => t(`menu.${listName}`)),
    ),
  theme: (theme, { t }) => t(`settings.themes.${theme}`),
  translations: ({ language, text }) => `${LANGUAGE_NAMES[language]} · ${text}`,
  locale: language => LANGUAGE_NAMES[language],
  absenceKind: (kind, { t }) => t(`requests.absenceKinds.${kind}`),
  role: (role, { t }) => t(`roles.${role}`),
  status: (status, { t }) => t(`sync.actions.${status}`),
  type: (type, { t, entity }) => t(`${entity}.types.${type}`),
  outcome: (outcome, { t, entity }) =>
    entity === 'requests' ? t(`requests.states.${outcome}`) : outcome,
};

const formatByType = (value, { t, format }) => {
  if (typeof value === 'boolean') return t(value ? 'sync.yes' : 'sync.no');
  if (date.safeParse(value).success) return format.date(value, 'full');
  return instant.safeParse(value).success
    ? capitalise(format.dayAndTime(value))
    : String(value);
};

const SINGLE_LINE_FIELDS = ['agentIds', 'weekdays'];

/** Formats the `value` of the field `name` for display. `context` is `{ records, entity, t, format }`. */
export const formatValue = (name, value, context) => {
  const formatPart = FORMATTERS_BY_FIELD[name] ?? formatByType;
  const parts = [value ?? []].flat().map(part => formatPart(part, context));
  const separator = SINGLE_LINE_FIELDS.includes(name) ? ', ' : '\n';
  return parts.join(separator) || context.t('sync.empty');
};
