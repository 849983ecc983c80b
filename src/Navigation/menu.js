import { isLead, isManager } from '@tidyround/domain/people/roles';

export const TABS = [
  { name: 'Home', icon: 'home-variant' },
  { name: 'Planning', icon: 'calendar-text-outline' },
  { name: 'Interventions', icon: 'broom' },
  { name: 'Reports', icon: 'file-document-outline' },
  { name: 'Quality', icon: 'star-check-outline', isFor: isLead },
];

const DIRECTORY = [
  { name: 'Sites', icon: 'office-building-outline', isFor: isLead },
  { name: 'People', icon: 'account-multiple-outline', isFor: isLead },
];

const INBOX = [
  { name: 'Orders', icon: 'package-variant-closed' },
  { name: 'Requests', icon: 'message-alert-outline' },
  { name: 'Appointments', icon: 'calendar-account-outline' },
  { name: 'Announcements', icon: 'bullhorn-outline', isFor: isLead },
  { name: 'Notifications', icon: 'bell-outline' },
];

const FIGURES = [
  { name: 'Hours', icon: 'clock-check-outline' },
  { name: 'Insights', icon: 'chart-line', isFor: isLead },
];

const SET_UP = [
  { name: 'Admin', icon: 'shield-account-outline', isFor: isManager },
  { name: 'Settings', icon: 'cog-outline' },
];

/** The phone's sidebar. Each of its items can be pinned. */
export const PHONE_GROUPS = [
  DIRECTORY,
  INBOX,
  FIGURES,
  [{ name: 'Sync', icon: 'cloud-sync-outline' }, ...SET_UP],
];

export const MORE = PHONE_GROUPS.flat();

/** The desk's sidebar, where Sync is in every header instead. */
export const DESK_GROUPS = [TABS, DIRECTORY, INBOX, [...FIGURES, ...SET_UP]];

const namesOf = items => items.map(({ name }) => name);

export const PHONE_ROOTS = namesOf(TABS);

export const DESK_ROOTS = namesOf(DESK_GROUPS.flat());

export const isTab = name => PHONE_ROOTS.includes(name);

export const menuIconOf = name =>
  [...TABS, ...MORE].find(item => item.name === name).icon;

/** The menu items or routes that this user may open. */
export const openTo = (user, items) =>
  items.filter(({ isFor }) => isFor?.(user) ?? true);
