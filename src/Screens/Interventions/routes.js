import { InterventionFormScreen } from './InterventionFormScreen.js';
import { InterventionScreen } from './InterventionScreen.js';
import { InterventionsScreen } from './InterventionsScreen.js';

export const interventionRoutes = [
  {
    name: 'Interventions',
    path: 'interventions',
    component: InterventionsScreen,
  },
  {
    name: 'InterventionForm',
    path: 'interventions/form',
    component: InterventionFormScreen,
  },
  {
    name: 'Intervention',
    path: 'interventions/:id',
    component: InterventionScreen,
  },
];
