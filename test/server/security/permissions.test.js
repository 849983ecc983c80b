import { commands } from '@tidyround/domain/commands/registry';
import { ROLES } from '@tidyround/domain/people/roles';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { RECORD_TEXT, createRecord, createTenant } from './factories.js';
import { test } from './fixtures.js';
import {
  DELIVERY_ROUTES,
  PUBLIC_ROUTES,
  findCommand,
  getFingerprint,
  listRoutes,
} from './inspection.js';
import {
  UNSUPPORTED_WRITES,
  buildRequest,
  getRouteName,
  sendRequest,
} from './operations.js';
import {
  OPERATION_PERMISSIONS,
  READ_PERMISSIONS,
  groupBySubject,
} from './permissionTable.js';

// Each of these gets a tenant of its own.
const ISOLATED_OPERATIONS = [
  // They read every record, of which the shared tenant has thousands.
  'GET /client-reports',
  'GET /export',
  // They change, or depend on, the state of the tenant's users.
  'PATCH /deletion-requests/:id',
  'DELETE /deletion-requests/:id',
  'PATCH /users/:id role',
  'POST /users/:id/reset-password',
];

const RECORD_DATA = new RegExp(`${RECORD_TEXT}|[0-9a-f]{8}-[0-9a-f]{4}`);

const TABLE_ROUTES = Object.keys(OPERATION_PERMISSIONS).map(getRouteName);

const getOutcome = async ({ hasContent }, { status, body }) => {
  if (status >= 300) return String(status);
  return !hasContent || (await hasContent(body)) ? 'yes' : 'no';
};

const listIds = (records = []) => records.map(({ id }) => id);

test.for(Object.entries(READ_PERMISSIONS))(
  'read permissions of %s hold by id, in the list and in a sync',
  async ([entity, row], { tenant, foreignTenant }) => {
    const cells = [];
    for (const group of groupBySubject(row, tenant, foreignTenant)) {
      const { id } = await createRecord(entity, group.subject);
      cells.push(...group.cells.map(cell => ({ ...cell, id })));
    }

    for (const role of ROLES) {
      const caller = tenant[role];
      const listedIds = listIds(await caller.list(entity));
      const syncedIds = listIds((await caller.read('/sync')).changes[entity]);

      for (const { id, relation, expected } of cells.filter(
        cell => cell.role === role,
      )) {
        const { status } = await caller.get(`/${entity}/${id}`);
        expect
          .soft(
            [status, listedIds.includes(id), syncedIds.includes(id)],
            `${role}, ${relation}`,
          )
          .toEqual(
            expected === 'yes' ? [200, true, true] : [404, false, false],
          );
      }
    }
  },
);

test.for(Object.entries(OPERATION_PERMISSIONS))(
  'permissions of %s hold, and a refusal reveals and changes nothing',
  async ([name, row], { server, tenant: sharedTenant, foreignTenant }) => {
    const tenant = ISOLATED_OPERATIONS.includes(name)
      ? await createTenant(server)
      : sharedTenant;

    const checkCell = async ({ role, relation, expected }, request) => {
      const label = `${role}, ${relation}`;
      const response = await sendRequest(tenant[role], request);
      const result = response.body.results?.[0] ?? response;
      expect.soft(await getOutcome(request, result), label).toBe(expected);
      if (result.status >= 400) {
        expect(JSON.stringify(result.body), label).not.toMatch(RECORD_DATA);
      }
    };

    for (const { subject, cells } of groupBySubject(
      row,
      tenant,
      foreignTenant,
    )) {
      let request = await buildRequest(name, subject);
      const fingerprint = await getFingerprint(server.pool, subject.orgId);
      for (const cell of cells.filter(({ expected }) => expected !== 'yes')) {
        await checkCell(cell, request);
      }
      expect(await getFingerprint(server.pool, subject.orgId)).toEqual(
        fingerprint,
      );

      for (const cell of cells.filter(({ expected }) => expected === 'yes')) {
        request ??= await buildRequest(name, subject);
        await checkCell(cell, request);
        // A write changes its record's state, so the next cell needs a new record.
        if (request.method !== 'GET') request = undefined;
      }
    }
  },
);

test('a write route with no command is forbidden even to a manager', async ({
  tenant,
}) => {
  for (const routeName of UNSUPPORTED_WRITES) {
    const [method, pattern] = routeName.split(' ');
    const request = { method, pattern, id: randomUUID(), body: {} };
    const { status } = await sendRequest(tenant.manager, request);
    expect(status, routeName).toBe(403);
  }
});

test('every route has a row', ({ server }) => {
  const coveredRoutes = new Set([
    ...PUBLIC_ROUTES,
    ...DELIVERY_ROUTES,
    // It takes no id: any signed-in user changes their own password.
    'POST /auth/password',
    'GET /sync',
    ...Object.keys(READ_PERMISSIONS).flatMap(name => [
      `GET /${name}`,
      `GET /${name}/:id`,
    ]),
    ...TABLE_ROUTES,
    ...UNSUPPORTED_WRITES,
  ]);
  expect(listRoutes(server.app).sort()).toEqual([...coveredRoutes].sort());
});

test('every command has a row', async ({ tenant }) => {
  const uncovered = new Set(commands);
  for (const name of Object.keys(OPERATION_PERMISSIONS)) {
    if (name.startsWith('GET')) continue;
    const request = await buildRequest(name, { ...tenant, user: tenant.agent });
    uncovered.delete(findCommand(request));
  }
  const describeCommand = ({ method, entity, schema }) =>
    `${method} /${entity} {${Object.keys(schema.shape)}}`;
  expect([...uncovered].map(describeCommand)).toEqual([]);
});
