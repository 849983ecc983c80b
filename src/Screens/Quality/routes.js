import { isLead } from '@tidyround/domain/people/roles';
import { CheckFormScreen } from './CheckFormScreen.js';
import { CheckScreen } from './CheckScreen.js';
import { ChecksScreen } from './ChecksScreen.js';
import { QualityScreen } from './QualityScreen.js';

export const qualityRoutes = [
  {
    name: 'Quality',
    path: 'quality',
    getComponent: () => QualityScreen,
    isFor: isLead,
  },
  {
    name: 'MyChecks',
    path: 'my-checks',
    getComponent: () => ChecksScreen,
    isFor: user => !isLead(user),
  },
  {
    name: 'CheckForm',
    path: 'quality/form',
    getComponent: () => CheckFormScreen,
    isFor: isLead,
  },
  { name: 'Check', path: 'quality/:id', getComponent: () => CheckScreen },
];
