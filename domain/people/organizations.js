import { EVERYONE } from '../records/audience.js';
import { requiredText, someOf } from '../records/fields.js';
import { managersOnly } from './roles.js';

export const organizations = {
  name: 'organizations',
  audience: () => EVERYONE,
};

export const organizationName = requiredText(120);

export const editOrganization = {
  name: 'editOrganization',
  method: 'PATCH',
  entity: 'organizations',
  schema: someOf({ name: organizationName }),
  allows: managersOnly,
  apply: ({ record, input }) => ({
    save: { organizations: [{ ...record, ...input }] },
  }),
};
