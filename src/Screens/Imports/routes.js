import { isManager } from '@tidyround/domain/people/roles';
import { ExportScreen } from './ExportScreen.js';
import { ImportScreen } from './ImportScreen.js';

export const importRoutes = [
  {
    name: 'Import',
    path: 'admin/import',
    getComponent: () => ImportScreen,
    isFor: isManager,
  },
  {
    name: 'Export',
    path: 'admin/export',
    getComponent: () => ExportScreen,
    isFor: isManager,
  },
];
