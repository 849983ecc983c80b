import { isLead } from '@tidyround/domain/people/roles';
import { InsightsScreen } from './InsightsScreen.js';
import { SiteScreen } from './SiteScreen.js';

export const insightRoutes = [
  {
    name: 'Insights',
    path: 'insights',
    getComponent: () => InsightsScreen,
    isFor: isLead,
  },
  {
    name: 'Site',
    path: 'insights/sites/:id',
    getComponent: () => SiteScreen,
    isFor: isLead,
  },
];
