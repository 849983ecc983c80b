import { isLead } from '@tidyround/domain/people/roles';
import { PeopleScreen } from './PeopleScreen.js';
import { PersonScreen } from './PersonScreen.js';

export const peopleRoutes = [
  {
    name: 'People',
    path: 'people',
    aliases: ['admin/people'],
    getComponent: () => PeopleScreen,
    isFor: isLead,
  },
  {
    name: 'Person',
    path: 'people/:id',
    aliases: ['admin/people/:id'],
    getComponent: () => PersonScreen,
    isFor: isLead,
  },
];
