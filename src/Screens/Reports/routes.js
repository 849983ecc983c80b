import { ReportFormScreen } from './ReportFormScreen.js';
import { ReportScreen } from './ReportScreen.js';
import { ReportsScreen } from './ReportsScreen.js';

export const reportRoutes = [
  { name: 'Reports', path: 'reports', getComponent: () => ReportsScreen },
  {
    name: 'ReportForm',
    path: 'reports/form',
    getComponent: () => ReportFormScreen,
  },
  { name: 'Report', path: 'reports/:id', getComponent: () => ReportScreen },
];
