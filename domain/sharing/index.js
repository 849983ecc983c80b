import { shareCommands } from './commands.js';

export const entities = [];

export const commands = shareCommands;
