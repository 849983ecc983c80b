import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { postLogin } from '../support/signIn.js';

test.for([
  ['ali١', 'ali١'],
  ['ali2', 'ali٢'],
])(
  'the login %s signs in when typed as %s',
  async ([login, typedLogin], { server, company: { manager, agent } }) => {
    await manager.edit('users', agent.id, { login });

    expect((await postLogin(server, typedLogin)).status).toBe(200);
  },
);

test('wrong passwords count against a login in either kind of digits', async ({
  server,
  company: { manager, agent },
}) => {
  await manager.edit('users', agent.id, { login: 'ali3' });
  for (let count = 0; count < 5; count++)
    await postLogin(server, 'ali٣', 'wrong');

  expect((await postLogin(server, 'ali3')).status).toBe(429);
});
