import { ReportFormScreen } from './ReportFormScreen.js';
import { ReportScreen } from './ReportScreen.js';
import { ReportsScreen } from './ReportsScreen.js';

export const reportRoutes = [
  { name: 'Reports', path: 'reports', component: ReportsScreen },
  { name: 'ReportForm', path: 'reports/form', component: ReportFormScreen },
  { name: 'Report', path: 'reports/:id', component: ReportScreen },
];
