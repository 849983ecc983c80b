import { z } from 'zod';
import { managersOnly } from '../people/roles.js';
import { EVERYONE } from '../records/audience.js';
import {
  requiredText,
  someOf,
  text,
  uuid,
  withDefaults,
} from '../records/fields.js';

export const catalogueItems = {
  name: 'catalogue-items',
  audience: () => EVERYONE,
};

const fields = { name: requiredText(120), unit: text(40), active: z.boolean() };

const saveItem = ({ record, input }) => ({
  save: { 'catalogue-items': [{ ...record, ...input }] },
});

export const createCatalogueItem = {
  name: 'createCatalogueItem',
  method: 'POST',
  entity: 'catalogue-items',
  schema: withDefaults({ id: uuid, ...fields }, { unit: '', active: true }),
  allows: managersOnly,
  apply: saveItem,
};

export const editCatalogueItem = {
  name: 'editCatalogueItem',
  method: 'PATCH',
  entity: 'catalogue-items',
  schema: someOf(fields),
  allows: managersOnly,
  apply: saveItem,
};
