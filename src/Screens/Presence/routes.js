import { isManager } from '@tidyround/domain/people/roles';
import { LabelsScreen } from './LabelsScreen.js';
import { ScanScreen } from './ScanScreen.js';

export const presenceRoutes = [
  { name: 'Scan', path: 'scan/:id', getComponent: () => ScanScreen },
  {
    name: 'SiteLabels',
    path: 'site-labels',
    section: 'Sites',
    isFor: isManager,
    getComponent: () => LabelsScreen,
  },
];
