import { subjectOf } from '@tidyround/domain/preferences/layout';
import { date, instant } from '@tidyround/domain/records/fields';
import {
  capitalise,
  formatMinutes,
} from '@tidyround/domain/translations/formats';
import { LANGUAGE_NAMES } from '@tidyround/domain/translations/languages';
import { CATEGORY_LISTS } from '../Notifications/getNotificationRoute.js';
import { formatMonthlyDay, formatWeekday } from '../Planning/dayNames.js';

// Ids, versions and settings, which hold no text that the author could lose.
const PLUMBING = [
  ...[
    'id',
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
export const isContent = name => !PLUMBING.includes(name);

const nameIn =
  entity =>
  (id, { records, t }) => {
    const record = records.get(entity, id);
    return record?.name ?? record?.displayName ?? t('sync.unknownRecord');
  };

const person = nameIn('users');

const formatAssignmentSite = (id, wording) =>
  nameIn('sites')(wording.records.get('assignments', id)?.siteId, wording);

const formatCents = (cents, { format }) => format.number(cents / 100);

const formatDuration = (minutes, { t }) => formatMinutes(minutes, t);

const WORDS_BY_FIELD = {
  siteId: nameIn('sites'),
  sectorId: nameIn('sectors'),
  teamId: nameIn('teams'),
  agentId: person,
  agentIds: person,
  assigneeId: person,
  onBehalfOf: person,
  supervisorId: person,
  userId: person,
  absenteeId: person,
  toUserId: person,
  siteIds: nameIn('sites'),
  visits: ({ assignmentId, date: day }, wording) =>
    `${formatAssignmentSite(assignmentId, wording)} · ${wording.format.date(day, 'full')}`,
  exceptions: ({ assignmentId, toUserId }, wording) =>
    `${formatAssignmentSite(assignmentId, wording)} · ${toUserId ? person(toUserId, wording) : wording.t('handovers.nobody')}`,
  monthlyRepeat: (repeat, wording) =>
    `${formatMonthlyDay(repeat, wording)} · ${wording.t('repeats.everyMonths', { count: repeat.everyMonths })}`,
  interventionId: (id, wording) =>
    nameIn('sites')(wording.records.get('interventions', id)?.siteId, wording),
  lines: ({ itemId, qty }, wording) =>
    `${qty} × ${nameIn('catalogue-items')(itemId, wording)}`,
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
    Object.entries(CATEGORY_LISTS)
      .filter(([category]) => isEnabledByCategory[category])
      .map(([, listName]) => t(`menu.${listName}`))
      .join(', '),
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

const byShape = (value, { t, format }) => {
  if (typeof value === 'boolean') return t(value ? 'sync.yes' : 'sync.no');
  if (date.safeParse(value).success) return format.date(value, 'full');
  return instant.safeParse(value).success
    ? capitalise(format.dayAndTime(value))
    : String(value);
};

const ON_ONE_LINE = ['agentIds', 'weekdays'];

/** Any field's value in the reader's words: names for ids, local dates, lists spelt out. */
export const formatValue = (name, value, wording) => {
  const word = WORDS_BY_FIELD[name] ?? byShape;
  const parts = [value ?? []].flat().map(part => word(part, wording));
  const separator = ON_ONE_LINE.includes(name) ? ', ' : '\n';
  return parts.join(separator) || wording.t('sync.empty');
};
