import { isManager } from '@tidyround/domain/people/roles';
import { ImportScreen } from './ImportScreen.js';

export const importRoutes = [
  {
    name: 'Import',
    path: 'admin/import',
    getComponent: () => ImportScreen,
    isFor: isManager,
  },
];
