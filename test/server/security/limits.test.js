import { strToU8, zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { request } from '../../support/client.js';
import { sendFile } from '../../support/imports.js';
import { signInClient } from '../../support/signIn.js';
import { test as base } from './fixtures.js';

// Far from the real date, so that the process's timed jobs find no visit.
const FIRST_DAY = '2090-01-01';
const YEAR = `from=${FIRST_DAY}&to=2090-12-31`;
const DAILY_ASSIGNMENT_COUNT = 10_000;

const COPY_ASSIGNMENT_SQL = `
  insert into assignments
  select copy.* from assignments original,
    (select gen_random_uuid() as id from generate_series(1, $2)) ids,
    jsonb_populate_record(original, jsonb_build_object('id', ids.id, 'series_id', ids.id)) copy
  where original.id = $1`;

const test = base.extend({
  manager: [
    async ({ host, tenant }, provide) => {
      await provide(await signInClient(host, tenant.manager));
    },
    { scope: 'file' },
  ],
  /** A site with one visit, in a year that has 3.6 million at the tenant's main site. */
  smallSite: [
    async ({ server, tenant }, provide) => {
      const date = FIRST_DAY;
      const daily = await tenant.plan({
        date,
        weeklyRepeat: true,
        weekdays: [1, 2, 3, 4, 5, 6, 7],
      });
      const site = await tenant.manager.create('sites', { name: 'Kiosk' });
      await tenant.plan({
        date,
        siteId: site.id,
        sectorId: site.id,
        agentIds: [tenant.colleague.id],
      });
      await server.pool.query(COPY_ASSIGNMENT_SQL, [
        daily.id,
        DAILY_ASSIGNMENT_COUNT,
      ]);
      await provide(site);
    },
    { scope: 'file', auto: true },
  ],
});

const PERIOD_ROUTES = [
  '/visits',
  '/hours',
  '/insights',
  '/sites/:id/history',
  '/sites/:id/pdf',
];

test.for(PERIOD_ROUTES)(
  '%s refuses dates over 366 days apart',
  async (pattern, { manager, tenant }) => {
    const path = pattern.replace(':id', tenant.site.id);
    expect(
      await manager.get(`${path}?from=2027-01-01&to=2028-01-03`),
    ).toMatchObject({
      status: 400,
      body: { error: { fields: { to: 'period_too_long' } } },
    });
  },
);

test('a period with millions of visits is refused before it fills the heap', async ({
  manager,
  tenant,
}) => {
  for (const pattern of PERIOD_ROUTES) {
    const path = pattern.replace(':id', tenant.site.id);
    expect(await manager.get(`${path}?${YEAR}`), pattern).toMatchObject({
      status: 413,
      body: { error: { reason: 'period_too_full' } },
    });
  }
});

test('the row limit of a period counts only the rows that its filter selects', async ({
  manager,
  tenant,
  smallSite,
}) => {
  const bySite = await manager.read(`/hours?${YEAR}&siteId=${smallSite.id}`);
  const byUser = await manager.read(
    `/hours?${YEAR}&userId=${tenant.colleague.id}`,
  );
  const history = await manager.read(`/sites/${smallSite.id}/history?${YEAR}`);

  expect([
    bySite.items.length,
    byUser.items.length,
    history.visits.length,
  ]).toEqual([1, 1, 1]);
});

test('a client PDF of over 10,000 visits is refused', async ({
  manager,
  tenant,
}) => {
  const path = `/sites/${tenant.site.id}/pdf?from=${FIRST_DAY}&to=${FIRST_DAY}`;
  expect((await manager.get(path)).status).toBe(413);
});

test('a body of over 100,000 objects is refused', async ({ manager }) => {
  const body = { title: 'Leak', base: { title: Array(100_000).fill({}) } };
  expect((await manager.post('/reports', body)).status).toBe(413);
});

test('a sign-in body over 4 kB is refused', async ({ host }) => {
  const body = { login: randomUUID(), password: 'x'.repeat(4096) };
  expect((await request(host, 'POST', '/auth/login', body)).status).toBe(413);
});

test('the body limit applies to the decompressed size', async ({
  host,
  manager,
}) => {
  const { status } = await fetch(`${host.url}/reports`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${manager.tokens.accessToken}`,
      'Content-Type': 'application/json',
      'Content-Encoding': 'gzip',
    },
    body: gzipSync(`{"title":"Leak"}${' '.repeat(5_000_000)}`),
  });
  expect(status).toBe(413);
});

test('a workbook that unpacks to over 40 MB is refused', async ({
  manager,
}) => {
  const workbook = zipSync(
    { 'sheet.xml': strToU8(' '.repeat(42_000_000)) },
    { level: 1 },
  );
  expect(await sendFile(manager, 'sites', workbook)).toMatchObject({
    status: 413,
    body: { error: { fields: { file: 'workbook_too_large' } } },
  });
});

test.for([
  ['5 MB', 'file_too_large', 'a'.repeat(5 * 1024 * 1024 + 1)],
  ['10,000 rows', 'too_many_rows', `site\n${'Depot\n'.repeat(10_001)}`],
])('an import over %s is refused', async ([, expected, file], { manager }) => {
  expect(await sendFile(manager, 'sites', file)).toMatchObject({
    status: 413,
    body: { error: { fields: { file: expected } } },
  });
});
