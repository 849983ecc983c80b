import { InterventionFormScreen } from './InterventionFormScreen.js';
import { InterventionScreen } from './InterventionScreen.js';
import { InterventionsScreen } from './InterventionsScreen.js';

export const interventionRoutes = [
  {
    name: 'Interventions',
    path: 'interventions',
    getComponent: () => InterventionsScreen,
  },
  {
    name: 'InterventionForm',
    path: 'interventions/form',
    getComponent: () => InterventionFormScreen,
  },
  {
    name: 'Intervention',
    path: 'interventions/:id',
    getComponent: () => InterventionScreen,
  },
];
