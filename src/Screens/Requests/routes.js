import { isLead } from '@tidyround/domain/people/roles';
import { CoverScreen } from './Cover/CoverScreen.js';
import { RequestFormScreen } from './RequestFormScreen.js';
import { RequestScreen } from './RequestScreen.js';
import { RequestsScreen } from './RequestsScreen.js';

export const requestRoutes = [
  { name: 'Requests', path: 'requests', component: RequestsScreen },
  { name: 'RequestForm', path: 'requests/form', component: RequestFormScreen },
  { name: 'Request', path: 'requests/:id', component: RequestScreen },
  {
    name: 'Cover',
    path: 'planning/cover',
    component: CoverScreen,
    isFor: isLead,
  },
];
