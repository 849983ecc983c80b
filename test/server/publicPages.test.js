import { expect, vi } from 'vitest';
import { loadCaller } from '../../server/auth/callers.js';
import { buildCursor } from '../../server/sync/cursor.js';
import { createPublicPageReader } from '../../server/sync/publicPages.js';
import { createSyncQueries } from '../../server/sync/syncQueries.js';
import { test } from '../support/fixtures.js';

/** Runs `publicWrite`, then `laterWrite`, then reads the first one's page for each of `users`. */
const readPublicPages = async ({ context }, users, publicWrite, laterWrite) => {
  const loadCallers = () =>
    Promise.all(
      users.map(({ tokens }) => loadCaller(context, tokens.accessToken)),
    );
  const [{ clock: clockBefore }] = await loadCallers();
  await publicWrite();
  const callers = await loadCallers();
  const event = { stamp: callers[0].clock.stamp };
  await laterWrite?.();

  const store = { read: vi.fn(context.store.read) };
  const { incrementalQuery } = createSyncQueries(context);
  const readPage = createPublicPageReader(store, incrementalQuery);
  const pages = await Promise.all(
    callers.map(caller =>
      readPage(caller, buildCursor(clockBefore.stamp, caller), [event]),
    ),
  );
  return { pages, event, transactionCount: store.read.mock.calls.length };
};

const renameSite = ({ manager, site }) =>
  manager.edit('sites', site.id, { name: 'Quay 7' });

test('an edit of a site reaches the long poll of each role', async ({
  company,
}) => {
  const users = [company.agent, company.supervisor, company.manager];
  const polls = [];
  for (const user of users) {
    const { cursor } = await user.read('/sync');
    polls.push(user.read(`/sync?wait=25&cursor=${cursor}`));
  }
  const site = await renameSite(company);

  const pages = await Promise.all(polls);
  expect(pages.map(({ changes }) => changes)).toEqual(
    users.map(() => ({ sites: [site] })),
  );
});

test('callers who missed the same event share one transaction', async ({
  server,
  company,
}) => {
  const users = [company.agent, company.supervisor, company.manager];
  const { transactionCount } = await readPublicPages(server, users, () =>
    renameSite(company),
  );

  expect(transactionCount).toBe(1);
});

test('a shared page shows a phone number only to those who may read it', async ({
  server,
  company: { manager, supervisor, otherSupervisor, agent, colleague },
}) => {
  const phone = '06 39 98 00 09';
  const { pages } = await readPublicPages(
    server,
    [manager, colleague, supervisor, otherSupervisor, agent],
    () => manager.edit('users', agent.id, { phone }),
  );

  expect(
    pages.map(({ changes }) => JSON.parse(changes.users[0]).phone),
  ).toEqual([phone, undefined, phone, undefined, phone]);
});

test('a shared page stops before a later commit with restricted rows', async ({
  server,
  company,
}) => {
  const {
    pages: [page],
    event,
  } = await readPublicPages(
    server,
    [company.manager],
    () => renameSite(company),
    () => company.agent.create('reports', { title: 'Leak' }),
  );

  expect([Object.keys(page.changes), page.cursor.stamp]).toEqual([
    ['sites'],
    event.stamp,
  ]);
});
