import { z } from 'zod';
import { CATEGORIES } from '../notifications/categories.js';
import { isMember } from '../people/roles.js';
import { requiredText, setOf, someOf } from '../records/fields.js';
import { subjectOf } from './layout.js';

export const THEMES = ['system', 'light', 'dark'];

/** Each user has one record, under their own id. */
export const preferences = {
  name: 'preferences',
  readers: 'owner',
  audience: ({ userId }) => [userId],
  sets: ['sidebarPins', 'notifyCategories'],
};

export const defaultPreferences = user => ({
  id: user.id,
  userId: user.id,
  // Null follows the defaults of whichever role the user has.
  dashboardWidgets: null,
  sidebarPins: [],
  notifyCategories: Object.fromEntries(CATEGORIES.map(name => [name, true])),
  theme: 'system',
});

const names = setOf(requiredText(40).refine(subjectOf, 'unknown'), { max: 20 });

const schema = someOf({
  dashboardWidgets: names.nullable(),
  sidebarPins: names,
  notifyCategories: z.partialRecord(z.enum(CATEGORIES), z.boolean()),
  theme: z.enum(THEMES),
});

const saveOwn = ({ records, actor, input }) => {
  const current =
    records.get('preferences', actor.id) ?? defaultPreferences(actor);
  const notifyCategories = {
    ...current.notifyCategories,
    ...input.notifyCategories,
  };
  return {
    id: actor.id,
    save: { preferences: [{ ...current, ...input, notifyCategories }] },
  };
};

export const setPreferences = {
  name: 'setPreferences',
  method: 'POST',
  entity: 'preferences',
  schema,
  allows: isMember,
  apply: saveOwn,
};

export const editPreferences = {
  ...setPreferences,
  name: 'editPreferences',
  method: 'PATCH',
  allows: ({ actor, record }) => record.userId === actor.id,
};
