import { isLead } from '@tidyround/domain/people/roles';
import { InsightsScreen } from './InsightsScreen.js';

export const insightRoutes = [
  {
    name: 'Insights',
    path: 'insights',
    getComponent: () => InsightsScreen,
    isFor: isLead,
  },
];
