import { Refusal } from './refusal.js';

/** Throws a Refusal unless the permission rule of `command` holds. */
export const authorize = (command, context) => {
  if (!command.allows(context)) throw new Refusal('forbidden');
};

/** The same rule as a boolean, for deciding whether to offer `command`. */
export const isAllowed = (command, context) => {
  try {
    return Boolean(command.allows(context));
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
};
