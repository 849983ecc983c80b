import { entities } from '@tidyround/domain/commands/registry';
import { ROLES } from '@tidyround/domain/people/roles';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { clientFor } from '../../support/client.js';
import {
  createJpeg,
  createPendingPhoto,
  createRecord,
  createTenant,
} from './factories.js';
import { test as base } from './fixtures.js';
import { RUN_COUNT, SEED } from './fuzzSettings.js';
import { DELIVERY_ROUTES, getFingerprint, listRoutes } from './inspection.js';
import { mutateRequest, mutationListArbitrary } from './mutations.js';
import {
  OPERATIONS,
  UNSUPPORTED_WRITES,
  buildRequest,
  formatPath,
  getRouteName,
  sendRequest,
} from './operations.js';
import { OPERATION_PERMISSIONS } from './permissionTable.js';
import { WRITE_OPERATIONS } from './writeOperations.js';

const REQUESTS_PER_RUN = 4;

// Any of these can lock its subject out, so each run gets a new user.
const ACCOUNT_OPERATION = /^(POST|PATCH) \/(auth|users\/|deletion-requests)/;

/** A tenant with `ids`: a record of every entity, none of which a caller depends on. */
const createFuzzTenant = async server => {
  const tenant = await createTenant(server);
  const ids = [randomUUID(), '00000000-0000-0000-0000-000000000000'];
  for (const { name } of entities) {
    ids.push(
      (await createRecord(name, { ...tenant, user: tenant.colleague })).id,
    );
  }
  return {
    ...tenant,
    ids: [...ids, tenant.outsider.id, tenant.otherSupervisor.id],
  };
};

const test = base.extend({
  tenantFactory: [
    ({}, provide) => provide(createFuzzTenant),
    { scope: 'file' },
  ],
});

/** The user with the lowest role that may run the operation on `subject.user`, an agent. */
const getCaller = (name, subject) => {
  const cell = OPERATION_PERMISSIONS[name]?.find(
    ({ role, relation, expected }) =>
      expected === 'yes' && (role !== 'agent' || relation === 'own'),
  );
  return !cell || cell.role === 'agent' ? subject.user : subject[cell.role];
};

// Stored state makes a failure unrepeatable within one process, so it is not shrunk.
const assertProperty = (arbitrary, seedOffset, predicate) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(arbitrary, {
        minLength: REQUESTS_PER_RUN,
        maxLength: REQUESTS_PER_RUN,
      }),
      predicate,
    ),
    { seed: SEED * 1000 + seedOffset, numRuns: RUN_COUNT, endOnFailure: true },
  );

/** Sends `request`, and fails on a 5xx or on a refusal that changed a record. */
const checkRequest = async (server, caller, request) => {
  const label = JSON.stringify(request);
  const fingerprint = await getFingerprint(server.pool, caller.orgId);
  const response = await sendRequest(caller, request);
  const statuses = (response.body.results ?? [response]).map(
    ({ status }) => status,
  );

  expect(
    statuses.filter(status => status >= 500),
    label,
  ).toEqual([]);
  if (statuses.every(status => status >= 400)) {
    expect(await getFingerprint(server.pool, caller.orgId), label).toEqual(
      fingerprint,
    );
  }
};

// With the same id, every create after the first would be a repeat.
const renewRecordId = request =>
  request.body?.id && !request.file
    ? { ...request, body: { ...request.body, id: randomUUID() } }
    : request;

const createSubject = async (name, tenant) => ({
  ...tenant,
  user: ACCOUNT_OPERATION.test(name)
    ? await tenant.hire(randomUUID(), 'agent', { teamId: tenant.north.id })
    : tenant.agent,
});

const OPERATION_NAMES = Object.keys(OPERATIONS);

test('every route is fuzzed', ({ server }) => {
  const routeNames = [
    ...OPERATION_NAMES.map(getRouteName),
    ...UNSUPPORTED_WRITES,
    ...DELIVERY_ROUTES,
  ];
  expect(
    listRoutes(server.app).filter(name => !routeNames.includes(name)),
  ).toEqual([]);
});

test.for(OPERATION_NAMES)(
  'mutations of %s cause no server error or partial write',
  async (name, { server, tenant, foreignTenant }) => {
    const ids = [...tenant.ids, ...foreignTenant.ids];
    const foreignFingerprint = await getFingerprint(
      server.pool,
      foreignTenant.orgId,
    );

    await assertProperty(
      mutationListArbitrary,
      OPERATION_NAMES.indexOf(name),
      async mutationLists => {
        const subject = await createSubject(name, tenant);
        const original = await buildRequest(name, subject);
        for (const mutations of mutationLists) {
          const request = mutateRequest(
            renewRecordId(original),
            mutations,
            ids,
          );
          await checkRequest(server, getCaller(name, subject), request);
        }
      },
    );

    expect(await getFingerprint(server.pool, foreignTenant.orgId)).toEqual(
      foreignFingerprint,
    );
    expect({}).not.toHaveProperty('isPolluted');
  },
);

const DELIVERY_BUILDERS = {
  'POST /deliveries': () => {
    const write = {
      key: randomUUID(),
      command: 'createReport',
      method: 'POST',
      path: '/reports',
      body: { id: randomUUID(), title: 'Leak' },
    };
    return { body: { writes: [write] } };
  },
  'POST /deliveries/photos': async subject => ({
    body: await createPendingPhoto(subject),
    file: await createJpeg(),
  }),
  'DELETE /deliveries': () => ({}),
};

test.for(DELIVERY_ROUTES)(
  'mutations of %s under a delivery token cause no server error or partial write',
  async (name, { server, tenant }) => {
    const [method, pattern] = name.split(' ');

    await assertProperty(
      mutationListArbitrary,
      DELIVERY_ROUTES.indexOf(name),
      async mutationLists => {
        const user = await tenant.hire(randomUUID(), 'agent');
        const caller = clientFor(server, {
          user,
          accessToken: user.tokens.deliveryToken,
        });
        const original = {
          method,
          pattern,
          ...(await DELIVERY_BUILDERS[name]({ ...tenant, user })),
        };
        for (const mutations of mutationLists) {
          await checkRequest(
            server,
            caller,
            mutateRequest(original, mutations, tenant.ids),
          );
        }
      },
    );
  },
);

test.for(ROLES)(
  'a batch of mutated writes from the %s causes no server error',
  async (role, { server, tenant, foreignTenant }) => {
    const ids = [...tenant.ids, ...foreignTenant.ids];
    const names = Object.keys(WRITE_OPERATIONS).filter(
      name => !ACCOUNT_OPERATION.test(name),
    );
    const writeArbitrary = fc.tuple(
      fc.noBias(fc.constantFrom(...names)),
      mutationListArbitrary,
    );

    await assertProperty(writeArbitrary, ROLES.indexOf(role), async steps => {
      const writes = [];
      for (const [name, mutations] of steps) {
        const original = await buildRequest(name, {
          ...tenant,
          user: tenant.agent,
        });
        for (const request of [
          mutateRequest(original, mutations, ids),
          original,
        ]) {
          writes.push({
            method: request.method,
            path: formatPath(request),
            body: request.body,
          });
        }
      }
      await checkRequest(server, tenant[role], {
        method: 'POST',
        pattern: '/batch',
        body: { writes },
      });
    });
  },
);

test('every view renders what the mutated writes stored', async ({
  tenant,
}) => {
  const { manager, site } = tenant;
  const period = 'from=2027-03-01&to=2027-03-31';
  const paths = [
    '/sync',
    `/hours?${period}&format=xlsx`,
    `/hours?${period}&format=csv`,
    `/visits?${period}`,
    `/insights?${period}`,
    `/insights/records?${period}&kind=checks&label=Floors`,
    `/sites/${site.id}/pdf?${period}`,
  ];
  for (const entity of ['reports', 'quality-checks']) {
    // A voided check has no PDF.
    const records = (await manager.list(entity)).filter(
      ({ voided }) => !voided,
    );
    paths.push(...records.map(({ id }) => `/${entity}/${id}/pdf`));
  }

  for (const path of paths) {
    expect((await manager.get(path)).status, path).toBe(200);
  }
});
