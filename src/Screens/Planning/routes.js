import { isLead } from '@tidyround/domain/people/roles';
import { AssignmentFormScreen } from './AssignmentFormScreen.js';
import { PlanningScreen } from './PlanningScreen.js';
import { VisitScreen } from './VisitScreen.js';

export const planningRoutes = [
  { name: 'Planning', path: 'planning', component: PlanningScreen },
  {
    name: 'AssignmentForm',
    path: 'planning/form',
    component: AssignmentFormScreen,
    isFor: isLead,
  },
  { name: 'Visit', path: 'planning/:id', component: VisitScreen },
];
