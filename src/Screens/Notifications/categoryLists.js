import { menuIconOf } from '../../Navigation/menu.js';
import { CATEGORY_LISTS } from './getNotificationRoute.js';

export const categoryIcon = category => menuIconOf(CATEGORY_LISTS[category]);

export const categoryTitle = (t, category) =>
  t(`menu.${CATEGORY_LISTS[category]}`);
