import { isLead } from '@tidyround/domain/people/roles';
import { HandoverScreen } from './HandoverScreen.js';
import { UnavailabilityFormScreen } from './UnavailabilityFormScreen.js';

export const handoverRoutes = [
  {
    name: 'Handover',
    path: 'handover/:userId',
    section: 'People',
    getComponent: () => HandoverScreen,
    isFor: isLead,
  },
  {
    name: 'UnavailabilityForm',
    path: 'availability/:userId',
    section: 'People',
    getComponent: () => UnavailabilityFormScreen,
    isFor: isLead,
  },
];
