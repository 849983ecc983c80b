import { isManager } from '@tidyround/domain/people/roles';
import { ImportScreen } from './ImportScreen.js';

export const importRoutes = [
  {
    name: 'Import',
    path: 'admin/import',
    component: ImportScreen,
    isFor: isManager,
  },
];
