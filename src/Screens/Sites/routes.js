import { isLead } from '@tidyround/domain/people/roles';
import { SiteScreen } from './SiteScreen.js';
import { SitesScreen } from './SitesScreen.js';

export const siteRoutes = [
  {
    name: 'Sites',
    path: 'sites',
    aliases: ['admin/sites'],
    getComponent: () => SitesScreen,
    isFor: isLead,
  },
  {
    name: 'Site',
    path: 'sites/:id',
    aliases: ['admin/sites/:id', 'insights/sites/:id'],
    getComponent: () => SiteScreen,
    isFor: isLead,
  },
];
