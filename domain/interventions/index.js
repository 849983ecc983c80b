import { interventions } from './interventions.js';

export const entities = [interventions];

export const commands = [];
