import { expect } from 'vitest';
import { hashToken } from '../../server/auth/tokens.js';
import { test } from '../support/fixtures.js';

test('each token in a batch loads its own holder', async ({
  server,
  company: { agent, manager },
}) => {
  const accessTokens = [
    manager.tokens.accessToken,
    'unknown',
    agent.tokens.accessToken,
    manager.tokens.accessToken,
  ];

  const callers = await server.context.callerLoader.loadMany(
    accessTokens.map(hashToken),
  );

  expect(callers.map(caller => caller && caller.actor.id)).toEqual([
    manager.id,
    null,
    agent.id,
    manager.id,
  ]);
});
