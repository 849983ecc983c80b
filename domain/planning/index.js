import { assignments, createAssignment } from './assignments.js';
import { editAssignment } from './editAssignment.js';
import {
  createSiteInstructions,
  editSiteInstructions,
  siteInstructions,
} from './siteInstructions.js';

export const entities = [assignments, siteInstructions];

export const commands = [
  createAssignment,
  editAssignment,
  createSiteInstructions,
  editSiteInstructions,
];
