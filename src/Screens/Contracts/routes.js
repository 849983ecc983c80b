import { isManager } from '@tidyround/domain/people/roles';
import { MarginsScreen } from './MarginsScreen.js';
import { PayRulesScreen } from './PayRulesScreen.js';

export const contractRoutes = [
  {
    name: 'PayRules',
    path: 'admin/pay-rules',
    getComponent: () => PayRulesScreen,
    isFor: isManager,
  },
  {
    name: 'Margins',
    path: 'hours/margins',
    getComponent: () => MarginsScreen,
    isFor: isManager,
  },
];
