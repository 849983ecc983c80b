import { z } from 'zod';
import { managersOnly } from '../people/roles.js';
import { EVERYONE } from '../records/audience.js';
import {
  requiredText,
  setOf,
  someOf,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { translatorFor } from '../translations/translator.js';

export const ITEM_LIMIT = 100;

export const itemLabel = requiredText(120);

const STANDARD_ITEMS = [
  'floors',
  'surfaces',
  'washrooms',
  'bins',
  'glass',
  'dust',
  'supplies',
  'equipment',
];

export const templates = {
  name: 'checklist-templates',
  audience: () => EVERYONE,
};

/** A site's own template, or with a null site the organisation's default one. */
export const templateOf = (allTemplates, siteId) =>
  allTemplates.find(template => template.siteId === siteId);

/** The labels that a new check of this site starts from. */
export const checklistFor = (allTemplates, siteId, locale) =>
  (templateOf(allTemplates, siteId) ?? templateOf(allTemplates, null))
    ?.labels ??
  STANDARD_ITEMS.map(name => translatorFor(locale)(`quality.standard.${name}`));

const fields = { labels: setOf(itemLabel, { min: 1, max: ITEM_LIMIT }) };

export const createTemplate = {
  name: 'createTemplate',
  method: 'POST',
  entity: templates.name,
  schema: withDefaults(
    { id: uuid, siteId: uuid.nullable(), ...fields },
    { siteId: null },
  ),
  allows: managersOnly,
  apply: ({ records, input }) => {
    const { siteId } = input;
    const isTaken = templateOf(records.all(templates.name), siteId);
    const isUnknown = siteId && !records.get('sites', siteId);
    refuseFields({ siteId: isUnknown ? 'unknown' : isTaken && 'has_template' });
    return { save: { [templates.name]: [input] } };
  },
};

export const editTemplate = {
  name: 'editTemplate',
  method: 'PATCH',
  entity: templates.name,
  schema: someOf(fields),
  allows: managersOnly,
  apply: ({ record, input }) => ({
    save: { [templates.name]: [{ ...record, ...input }] },
  }),
};

export const deleteTemplate = {
  name: 'deleteTemplate',
  method: 'DELETE',
  entity: templates.name,
  schema: z.object({}),
  skipsConflictCheck: true,
  allows: managersOnly,
  apply: ({ id }) => ({ remove: { [templates.name]: [id] } }),
};
