import { menuIconOf } from '../../Navigation/menu.js';

/** The menu item that lists each category's records, and lends it its name and icon. */
export const CATEGORY_LISTS = {
  assignment: 'Planning',
  intervention: 'Interventions',
  quality: 'Quality',
  order: 'Orders',
  request: 'Requests',
  appointment: 'Appointments',
};

export const categoryIcon = category => menuIconOf(CATEGORY_LISTS[category]);

export const categoryTitle = (t, category) =>
  t(`menu.${CATEGORY_LISTS[category]}`);
