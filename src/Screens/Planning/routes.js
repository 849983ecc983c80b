import { isLead } from '@tidyround/domain/people/roles';
import { AssignmentFormScreen } from './AssignmentFormScreen.js';
import { PlanningScreen } from './PlanningScreen.js';
import { VisitScreen } from './VisitScreen.js';

export const planningRoutes = [
  { name: 'Planning', path: 'planning', getComponent: () => PlanningScreen },
  {
    name: 'AssignmentForm',
    path: 'planning/form',
    getComponent: () => AssignmentFormScreen,
    isFor: isLead,
  },
  { name: 'Visit', path: 'planning/:id', getComponent: () => VisitScreen },
];
