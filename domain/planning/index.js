import { assignments, createAssignment } from './assignments.js';

export const entities = [assignments];

export const commands = [createAssignment];
