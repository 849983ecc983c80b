import { getEntity } from '@tidyround/domain/commands/registry';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from './security/fixtures.js';
import { DELIVERY_ROUTES, listRoutes } from './security/inspection.js';

const PERIOD = 'from=2027-03-01&to=2027-03-31';
const UPLOAD_PATHS = ['/logo', '/photos', '/imports/people'];

/** Every registered route as `{ name, method, path }`, with its parameters filled in. */
const listRequests = ({ app }) =>
  listRoutes(app).map(name => {
    const [method, pattern] = name.split(' ');
    const path = pattern
      .replace(':kind', 'people')
      .replace(':id', randomUUID());
    return { name, method, path };
  });

// Using a delivery token ends its sign-in, so it is not the shared manager's.
const getHeaders = async (routeName, { hire }) => {
  if (!DELIVERY_ROUTES.includes(routeName)) return {};
  const { tokens } = await hire(randomUUID(), 'agent');
  return { Authorization: `Bearer ${tokens.deliveryToken}` };
};

const getRefusal = ({ status, body }) => [status, body.error?.fields];

test('every route refuses an unknown query parameter by name', async ({
  server,
  tenant,
}) => {
  for (const { name, method, path } of listRequests(server)) {
    const response = await tenant.manager.send(
      method,
      `${path}?colour=red`,
      undefined,
      await getHeaders(name, tenant),
    );
    expect
      .soft(getRefusal(response), name)
      .toEqual([400, { colour: 'unknown_field' }]);
  }
  expect.hasAssertions();
});

test('every write route refuses a body of another media type', async ({
  server,
  tenant,
}) => {
  const writes = listRequests(server).filter(({ method }) => method !== 'GET');
  for (const { name, method, path } of writes) {
    const { status, body } = await tenant.manager.send(method, path, '{}', {
      ...(await getHeaders(name, tenant)),
      'Content-Type': 'text/plain',
    });
    expect
      .soft([status, body.error?.code], name)
      .toEqual([415, 'unsupported_media_type']);
  }
  expect.hasAssertions();
});

test.for([
  [`/hours?${PERIOD}&userid=awa`, { userid: 'unknown_field' }],
  [`/hours?${PERIOD}&userId=`, { userId: 'required' }],
  [`/hours?${PERIOD}&userId`, { userId: 'required' }],
  [`/hours?${PERIOD}&to=2027-03-02`, { to: 'repeated' }],
  [`/hours?${PERIOD}&userId[]=awa`, { 'userId[]': 'unknown_field' }],
  ['/sync?wait=', { wait: 'required' }],
  ['/sites?from=2027-03-01', { from: 'unknown_field' }],
  ['/sites?constructor=1', { constructor: 'unknown_field' }],
  ['/sectors?siteId=', { siteId: 'required' }],
  [
    '/sites?updatedSince=2027-03-01T00:00:00Z&since=2027-03-02T00:00:00Z',
    { since: 'repeated' },
  ],
])('GET %s is refused', async ([path, fields], { tenant: { manager } }) => {
  expect(getRefusal(await manager.get(path))).toEqual([400, fields]);
});

test.for(['/sites?updatedSince=', '/notifications?since=', '/sync?cursor='])(
  'GET %s starts from the beginning',
  async (path, { tenant: { manager } }) => {
    expect((await manager.read(path)).reset).toBe(true);
  },
);

test.for([
  'application/x-www-form-urlencoded',
  'application/json; charset=latin1',
])(
  'an edit sent as %s is refused',
  async (type, { tenant: { manager, agent } }) => {
    const { status } = await manager.patch(
      `/users/${agent.id}`,
      { active: false },
      { 'Content-Type': type },
    );
    expect(status).toBe(415);
  },
);

test('every JSON route that runs no command refuses an unknown field by name', async ({
  server,
  tenant,
}) => {
  const posts = listRequests(server).filter(
    ({ method, path }) =>
      method === 'POST' &&
      !getEntity(path.slice(1)) &&
      ![...UPLOAD_PATHS, '/deliveries/photos'].includes(path),
  );
  for (const { name, path } of posts) {
    const response = await tenant.manager.post(
      path,
      { colour: 'red' },
      await getHeaders(name, tenant),
    );
    expect
      .soft(getRefusal(response), name)
      .toMatchObject([400, { colour: 'unknown_field' }]);
  }
  expect.hasAssertions();
});

test.for(UPLOAD_PATHS)(
  'POST %s refuses an unknown multipart field',
  async (path, { tenant: { manager } }) => {
    const response = await manager.upload(
      path,
      { commit: 'true' },
      'Name\nAna Lima',
    );
    expect(getRefusal(response)).toMatchObject([
      400,
      { commit: 'unknown_field' },
    ]);
  },
);

test('a login slip with an unknown field is refused', async ({
  tenant: { manager },
}) => {
  const slip = { displayName: 'Ana', login: 'ana', temporaryPassword: 'abcd' };
  const { body } = await manager.post('/login-slips', {
    slips: [{ ...slip, language: 'fr' }],
  });
  expect(body.error.fields['slips.0.language']).toBe('unknown_field');
});

test('the whole response to an invitation serves as a login slip', async ({
  tenant: { manager },
}) => {
  const user = await manager.create('users', {
    login: randomUUID(),
    displayName: 'Ana Lima',
  });
  const { status } = await manager.post('/login-slips', { slips: [user] });
  expect(status).toBe(200);
});
