import { expect } from 'vitest';
import { request } from '../support/client.js';
import { PASSWORD } from '../support/company.js';
import { test } from '../support/fixtures.js';

const signIn = (server, login, password = PASSWORD) =>
  request(server, 'POST', '/auth/login', { login, password });

test.for([
  ['ali١', 'ali١'],
  ['ali2', 'ali٢'],
])(
  'the login %s signs in when typed as %s',
  async ([login, typedLogin], { server, company: { manager, agent } }) => {
    await manager.edit('users', agent.id, { login });

    expect((await signIn(server, typedLogin)).status).toBe(200);
  },
);

test('wrong passwords count against a login in either kind of digits', async ({
  server,
  company: { manager, agent },
}) => {
  await manager.edit('users', agent.id, { login: 'ali3' });
  for (let count = 0; count < 5; count++) await signIn(server, 'ali٣', 'wrong');

  expect((await signIn(server, 'ali3')).status).toBe(429);
});
