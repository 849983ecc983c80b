import { isLead } from '@tidyround/domain/people/roles';
import { InsightsScreen } from './InsightsScreen.js';
import { SiteScreen } from './SiteScreen.js';

export const insightRoutes = [
  {
    name: 'Insights',
    path: 'insights',
    component: InsightsScreen,
    isFor: isLead,
  },
  {
    name: 'Site',
    path: 'insights/sites/:id',
    component: SiteScreen,
    isFor: isLead,
  },
];
