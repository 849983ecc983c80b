import { editPreferences, preferences, setPreferences } from './preferences.js';

export const entities = [preferences];

export const commands = [setPreferences, editPreferences];
