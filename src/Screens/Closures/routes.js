import { isManager } from '@tidyround/domain/people/roles';
import { ClosureFormScreen } from './ClosureFormScreen.js';
import { ClosuresScreen } from './ClosuresScreen.js';
import { HolidaysScreen } from './HolidaysScreen.js';
import { PublicHolidaysScreen } from './PublicHolidaysScreen.js';

export const closureRoutes = [
  {
    name: 'Closures',
    path: 'admin/closures',
    getComponent: () => ClosuresScreen,
    isFor: isManager,
  },
  {
    name: 'ClosureForm',
    path: 'admin/closures/form',
    getComponent: () => ClosureFormScreen,
    isFor: isManager,
  },
  {
    name: 'Holidays',
    path: 'admin/holidays',
    getComponent: () => HolidaysScreen,
    isFor: isManager,
  },
  {
    name: 'PublicHolidays',
    path: 'admin/holidays/public',
    getComponent: () => PublicHolidaysScreen,
    isFor: isManager,
  },
];
