import { isLead } from '@tidyround/domain/people/roles';
import { FigureRecordsScreen } from './FigureRecordsScreen.js';
import { InsightsScreen } from './InsightsScreen.js';

export const insightRoutes = [
  {
    name: 'Insights',
    path: 'insights',
    getComponent: () => InsightsScreen,
    isFor: isLead,
  },
  {
    name: 'FigureRecords',
    path: 'insights/records',
    getComponent: () => FigureRecordsScreen,
    isFor: isLead,
  },
];
