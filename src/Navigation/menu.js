import { isLead, isManager } from '@tidyround/domain/people/roles';

export const TABS = [
  { name: 'Home', icon: 'home-variant' },
  { name: 'Planning', icon: 'calendar-text-outline' },
  { name: 'Interventions', icon: 'broom' },
  { name: 'Reports', icon: 'file-document-outline' },
  { name: 'Quality', icon: 'star-check-outline', isFor: isLead },
];

export const MORE = [
  { name: 'Orders', icon: 'package-variant-closed' },
  { name: 'Requests', icon: 'message-alert-outline' },
  { name: 'Appointments', icon: 'calendar-account-outline' },
  { name: 'Notifications', icon: 'bell-outline' },
  { name: 'Hours', icon: 'clock-check-outline' },
  { name: 'Insights', icon: 'chart-line', isFor: isLead },
  { name: 'Sync', icon: 'cloud-sync-outline' },
  { name: 'Admin', icon: 'shield-account-outline', isFor: isManager },
  { name: 'Settings', icon: 'cog-outline' },
];

export const isTab = name => TABS.some(tab => tab.name === name);

/** The menu items or routes that this user may open. */
export const openTo = (user, items) =>
  items.filter(({ isFor }) => isFor?.(user) ?? true);
