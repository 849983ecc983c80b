import { test as base } from '../../support/fixtures.js';
import { createTenant } from './factories.js';

const createTenantFixture = () => [
  async ({ server, tenantFactory }, provide) =>
    provide(await tenantFactory(server)),
  { scope: 'file' },
];

/** `test`, with two organisations that the tests of a file share. */
export const test = base.extend({
  tenantFactory: [({}, provide) => provide(createTenant), { scope: 'file' }],
  tenant: createTenantFixture(),
  foreignTenant: createTenantFixture(),
});
