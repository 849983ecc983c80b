import { siteCodes } from './siteCodes.js';

export const entities = [siteCodes];

export const commands = [];
