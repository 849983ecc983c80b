import { isLead, isManager } from '@tidyround/domain/people/roles';
import { ClientReportScreen } from './ClientReportScreen.js';
import { MonthReportsScreen } from './MonthReportsScreen.js';

export const clientReportRoutes = [
  {
    name: 'ClientReport',
    path: 'sites/:id/client-report',
    getComponent: () => ClientReportScreen,
    isFor: isLead,
  },
  {
    name: 'MonthReports',
    path: 'client-reports',
    section: 'Sites',
    getComponent: () => MonthReportsScreen,
    isFor: isManager,
  },
];
