import { isLead } from '@tidyround/domain/people/roles';
import { CompleteReworkScreen } from '../Rework/CompleteReworkScreen.js';
import { ComplaintFormScreen } from './ComplaintFormScreen.js';

export const complaintRoutes = [
  {
    name: 'ComplaintForm',
    path: 'complaints/form',
    section: 'Requests',
    getComponent: () => ComplaintFormScreen,
    isFor: isLead,
  },
  {
    name: 'CompleteRework',
    path: 'interventions/:id/complete',
    getComponent: () => CompleteReworkScreen,
  },
];
