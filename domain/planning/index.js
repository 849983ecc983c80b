import { assignments, createAssignment } from './assignments.js';
import { closures, createClosure, deleteClosure } from './closures.js';
import { editAssignment } from './editAssignment.js';
import { createHandover, handovers } from './handovers.js';
import {
  createHoliday,
  deleteHoliday,
  editHoliday,
  holidays,
} from './holidays.js';
import { instructionReads, markInstructionsRead } from './instructionReads.js';
import {
  createSiteInstructions,
  editSiteInstructions,
  siteInstructions,
} from './siteInstructions.js';
import {
  createUnavailability,
  deleteUnavailability,
  unavailabilities,
} from './unavailabilities.js';

export const entities = [
  assignments,
  siteInstructions,
  instructionReads,
  closures,
  holidays,
  handovers,
  unavailabilities,
];

export const commands = [
  createAssignment,
  editAssignment,
  createSiteInstructions,
  editSiteInstructions,
  markInstructionsRead,
  createClosure,
  deleteClosure,
  createHoliday,
  editHoliday,
  deleteHoliday,
  createHandover,
  createUnavailability,
  deleteUnavailability,
];
