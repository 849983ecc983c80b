import { isLead } from '@tidyround/domain/people/roles';
import { CoverScreen } from './Cover/CoverScreen.js';
import { RequestFormScreen } from './RequestFormScreen.js';
import { RequestScreen } from './RequestScreen.js';
import { RequestsScreen } from './RequestsScreen.js';

export const requestRoutes = [
  { name: 'Requests', path: 'requests', getComponent: () => RequestsScreen },
  {
    name: 'RequestForm',
    path: 'requests/form',
    getComponent: () => RequestFormScreen,
  },
  { name: 'Request', path: 'requests/:id', getComponent: () => RequestScreen },
  {
    name: 'Cover',
    path: 'planning/cover',
    getComponent: () => CoverScreen,
    isFor: isLead,
  },
];
