import {
  OWNER_ENTITIES,
  photoIdsOf,
} from '@tidyround/domain/photos/attachments';

const ICONS = {
  assignments: 'calendar-text-outline',
  closures: 'lock-outline',
  holidays: 'calendar-star',
  handovers: 'account-arrow-right-outline',
  unavailabilities: 'clock-remove-outline',
  'cover-requests': 'account-switch-outline',
  interventions: 'broom',
  'work-times': 'clock-check-outline',
  reports: 'file-document-outline',
  photos: 'camera-outline',
  'quality-checks': 'star-check-outline',
  appointments: 'calendar-account-outline',
  orders: 'package-variant-closed',
  requests: 'message-alert-outline',
  announcements: 'bullhorn-outline',
  'announcement-reads': 'bullhorn-outline',
  'site-instructions': 'key-outline',
  'instruction-reads': 'key-outline',
  notifications: 'bell-outline',
  users: 'account-outline',
  sites: 'office-building-outline',
};

const ACTION_ICONS = {
  started: 'play',
  in_progress: 'play',
  paused: 'pause',
  done: 'check',
  doneTasks: 'format-list-checks',
};

// An edit that holds one of these fields is named after it.
const TELLING_FIELDS = [
  'cancelled',
  'doneTasks',
  'confirmed',
  'timeRequest',
  'timeReply',
  'voided',
  'followUp',
  'read',
];

const actionOf = ({ command, method, body }) => {
  if (command === 'startVisit') return 'started';
  if (command === 'cancelVisit') return 'cancelled';
  if (method === 'DELETE') return 'deleted';
  if (method === 'POST') return null;
  return body.status ?? TELLING_FIELDS.find(name => body[name]) ?? 'edited';
};

const subjectOf = (fields, records) =>
  fields.title ??
  fields.subject ??
  fields.name ??
  fields.displayName ??
  records.get('sites', fields.siteId)?.name ??
  records.get('users', fields.agentId ?? fields.userId)?.displayName;

const sizeOf = ({ method, body }, t) => {
  const count = photoIdsOf(body).length;
  if (body.lines) return t('sync.itemCount', { count: body.lines.length });
  return method === 'POST' && count > 0 && t('sync.photoCount', { count });
};

/** A queued write as an `icon`, a `title`, and `details` that include its `subject`. */
export const wordWrite = (write, { records, t }) => {
  const { entity, recordId, body, current } = write;
  const known =
    records.get(entity, recordId) ??
    current ??
    records.get('assignments', body.assignmentId);
  const action = actionOf(write);
  const isStep = entity === 'interventions' && action in ACTION_ICONS;
  const subject = subjectOf({ ...body, ...known }, records);
  const [title, ...details] = [
    !isStep && t(`sync.entities.${entity}`),
    action && t(`sync.actions.${action}`),
    subject,
    sizeOf(write, t),
  ].filter(Boolean);
  const icon = isStep ? ACTION_ICONS[action] : ICONS[entity];
  return { icon: icon ?? 'cog-outline', title, subject, details };
};

/** The same for a photo's upload, by the record that holds it. */
export const wordUpload = ({ ownerType, ownerId }, { records, t }) => {
  const entity = OWNER_ENTITIES[ownerType];
  const subject =
    subjectOf(records.get(entity, ownerId) ?? {}, records) ??
    t(`sync.entities.${entity}`);
  const title = t('sync.entities.photos');
  return { icon: ICONS.photos, title, subject, details: [subject] };
};
