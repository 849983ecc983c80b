import { isLead } from '@tidyround/domain/people/roles';
import { InstructionsFormScreen } from './InstructionsFormScreen.js';
import { InstructionsScreen } from './InstructionsScreen.js';

export const instructionRoutes = [
  {
    name: 'Instructions',
    path: 'instructions/:id',
    getComponent: () => InstructionsScreen,
  },
  {
    name: 'InstructionsForm',
    path: 'sites/:id/instructions/form',
    aliases: ['admin/sites/:id/instructions'],
    getComponent: () => InstructionsFormScreen,
    isFor: isLead,
  },
];
