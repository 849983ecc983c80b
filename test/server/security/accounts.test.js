import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createThrottle } from '../../../server/auth/throttle.js';
import { accepted, request } from '../../support/client.js';
import { PASSWORD } from '../../support/company.js';
import { TODAY } from '../../support/server.js';
import { test } from './fixtures.js';
import { DELIVERY_ROUTES, PUBLIC_ROUTES, listRoutes } from './inspection.js';

const PRIVATE_FIELDS = ['login', 'phone', 'email', 'staffNumber', 'pushTokens'];

/** The routes that take an access token, and do not answer `accessToken` with `errorCode`. */
const listRoutesWithoutError = async (server, accessToken, errorCode) => {
  const headers = accessToken && { Authorization: `Bearer ${accessToken}` };
  const routeNames = [];
  for (const routeName of listRoutes(server.app)) {
    if ([...PUBLIC_ROUTES, ...DELIVERY_ROUTES].includes(routeName)) continue;
    const [method, path] = routeName.replace(':id', randomUUID()).split(' ');
    const { body } = await request(server, method, path, undefined, headers);
    if (body.error?.code !== errorCode) routeNames.push(routeName);
  }
  return routeNames;
};

test('every private route requires a token', async ({ server }) => {
  expect(
    await listRoutesWithoutError(server, undefined, 'unauthenticated'),
  ).toEqual([]);
});

test('a refresh token is not an access token', async ({
  tenant: { manager },
}) => {
  const headers = { Authorization: `Bearer ${manager.tokens.refreshToken}` };
  expect((await manager.send('GET', '/sync', undefined, headers)).status).toBe(
    401,
  );
});

test('every route that takes an access token refuses a disabled account', async ({
  server,
  tenant,
}) => {
  const { id, tokens } = await tenant.hire(randomUUID(), 'manager');
  await tenant.manager.edit('users', id, { active: false });
  expect(
    await listRoutesWithoutError(server, tokens.accessToken, 'not_authorised'),
  ).toEqual([]);
});

test.for(DELIVERY_ROUTES)(
  '%s refuses an access token',
  async (routeName, { tenant }) => {
    expect((await tenant.manager.send(...routeName.split(' '))).status).toBe(
      401,
    );
  },
);

test('a delivery token opens no other route', async ({ server, tenant }) => {
  const { tokens } = await tenant.hire(randomUUID(), 'manager');
  expect(
    await listRoutesWithoutError(
      server,
      tokens.deliveryToken,
      'unauthenticated',
    ),
  ).toEqual([]);
});

test('an inactive organisation is refused from its next request', async ({
  server,
  foreignTenant: { orgId, manager },
}) => {
  await server.pool.query(
    'update organizations set active = false where id = $1',
    [orgId],
  );
  expect((await manager.get('/sync')).body.error.code).toBe('not_authorised');
});

test('a temporary password opens no route but the password change', async ({
  server,
  tenant,
}) => {
  const { login, temporaryPassword: password } = await tenant.manager.create(
    'users',
    {
      login: randomUUID(),
      displayName: 'Lena Petit',
      role: 'manager',
    },
  );
  const { accessToken } = await accepted(
    request(server, 'POST', '/auth/login', { login, password }),
  );
  expect(
    await listRoutesWithoutError(
      server,
      accessToken,
      'password_change_required',
    ),
  ).toEqual(['POST /auth/password']);
});

test.for([
  ['agent', 'agent', PRIVATE_FIELDS],
  ['agent', 'colleague', []],
  ['agent', 'supervisor', ['phone']],
  ['agent', 'otherSupervisor', []],
  ['agent', 'manager', []],
  ['supervisor', 'agent', ['phone', 'email', 'staffNumber']],
  ['supervisor', 'outsider', []],
  ['supervisor', 'manager', []],
  ['manager', 'agent', ['login', 'phone', 'email', 'staffNumber']],
])(
  'the %s reads of the %s only %j',
  async ([readerName, userName, expected], { tenant }) => {
    const [reader, user] = [tenant[readerName], tenant[userName]];
    const contact = {
      phone: '0639',
      email: 'a@example.com',
      staffNumber: userName,
    };
    await tenant.admin.edit('users', user.id, contact);
    await user.edit('users', user.id, { pushTokens: ['abc'] });
    const findUser = users => users.find(({ id }) => id === user.id);

    for (const record of [
      await reader.read(`/users/${user.id}`),
      findUser(await reader.list('users')),
      findUser((await reader.read('/sync')).changes.users),
    ]) {
      expect(PRIVATE_FIELDS.filter(field => record[field]?.length > 0)).toEqual(
        expected,
      );
    }
  },
);

const WORK_ENTITIES = ['assignments', 'interventions', 'work-times'];

const listSyncedWorkEntities = async user => {
  const { changes } = await user.read('/sync');
  return WORK_ENTITIES.filter(entity => entity in changes);
};

/** The supervisor plans a visit, which the agent starts. */
const startPlannedVisit = async ({ plan, agent }) => {
  const visit = { assignmentId: (await plan()).id, date: TODAY };
  await agent.create('interventions', visit);
  return visit;
};

test('a supervisor keeps the work that they planned for an agent who changed team, without its hours', async ({
  company,
}) => {
  const { manager, supervisor, agent, south } = company;
  await startPlannedVisit(company);
  await manager.edit('users', agent.id, { teamId: south.id });

  expect(await listSyncedWorkEntities(supervisor)).toEqual([
    'assignments',
    'interventions',
  ]);
});

test('the work that a demoted supervisor planned reaches neither them nor their new supervisor', async ({
  company,
}) => {
  const { manager, supervisor, otherSupervisor, south } = company;
  await startPlannedVisit(company);
  await manager.edit('users', supervisor.id, {
    role: 'agent',
    teamId: south.id,
  });

  expect(await listSyncedWorkEntities(supervisor)).toEqual([]);
  expect(await listSyncedWorkEntities(otherSupervisor)).toEqual([]);
});

test('a demoted supervisor cannot start a visit that they planned', async ({
  company,
}) => {
  const { manager, supervisor } = company;
  const visit = await startPlannedVisit(company);
  await manager.edit('users', supervisor.id, { role: 'agent' });

  expect((await supervisor.post('/interventions', visit)).status).toBe(404);
});

test('an agent cannot give a colleague the instructions of another site', async ({
  company,
}) => {
  const { manager, supervisor, agent, colleague, place } = company;
  const { id: siteId } = await manager.create('sites', { name: 'Bank' });
  await manager.create('site-instructions', { siteId, text: 'Code 4711' });
  const { id } = await agent.create('interventions', {
    ...place,
    adHoc: true,
    description: 'Spill',
  });
  await supervisor.edit('interventions', id, {
    agentIds: [agent.id, colleague.id],
  });
  await agent.patch(`/interventions/${id}`, { siteId, sectorId: siteId });

  expect(await colleague.list('site-instructions')).toEqual([]);
});

test.for([
  ['login', 50, index => ({ login: 'ana', address: `192.0.2.${index}` })],
  [
    'address',
    300,
    index => ({ login: `user${index}`, address: '198.51.100.1' }),
  ],
])(
  'one %s is throttled after %i failures',
  async ([, limit, createAttempt], { server }) => {
    const throttle = createThrottle(server.pool);
    const failAttempt = index => throttle(createAttempt(index), () => false);
    for (let index = 0; index < limit; index++) await failAttempt(index);

    await expect(failAttempt(limit)).rejects.toMatchObject({ status: 429 });
  },
);

test('300 requests for a code do not block sign-ins from that address', async ({
  server,
  company: { agent },
}) => {
  const requestCode = index =>
    request(server, 'POST', '/auth/forgot', { login: `user${index}` });
  for (let index = 0; index < 300; index++) await requestCode(index);
  const body = { login: agent.login, password: PASSWORD };

  expect((await requestCode(300)).status).toBe(429);
  expect((await request(server, 'POST', '/auth/login', body)).status).toBe(200);
});
