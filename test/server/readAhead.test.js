import { expect, test, vi } from 'vitest';
import { getStartingPoint } from '../../server/sync/cursor.js';
import { addReadAhead } from '../../server/sync/readAhead.js';

const buildCaller = ({ id = 'awa', role = 'supervisor', stamp = 2 } = {}) => ({
  actor: { id, role },
  clock: { epoch: 'first', stamp, prunedTo: 0 },
});

// Each page covers one stamp, and names the caller for whom it was read.
const readOneStamp = async (caller, cursor) => {
  const { start } = getStartingPoint(cursor, caller);
  const stamp = start.stamp + 1;
  const more = stamp < caller.clock.stamp;
  return { cursor: { ...start, stamp }, more, caller };
};

const pullSecondPage = async (first, second, readPage = readOneStamp) => {
  const pullPage = addReadAhead(readPage);
  const { cursor } = await pullPage(first);
  return pullPage(second, cursor);
};

test('the next page is prefetched during the previous request', async () => {
  const firstCaller = buildCaller();

  const page = await pullSecondPage(firstCaller, buildCaller());

  expect(page.caller).toBe(firstCaller);
});

test.for([
  ['for another user', { id: 'jo' }],
  ['after a change of rights', { role: 'agent' }],
  ['after a later commit', { stamp: 3 }],
])('the last page is read again %s', async ([, changes]) => {
  const secondCaller = buildCaller(changes);

  const page = await pullSecondPage(buildCaller(), secondCaller);

  expect(page.caller).toBe(secondCaller);
});

test('a page whose prefetch failed is read again', async () => {
  const readPage = vi
    .fn(readOneStamp)
    .mockImplementationOnce(readOneStamp)
    .mockRejectedValueOnce(new Error('Connection lost'));
  const secondCaller = buildCaller();

  const page = await pullSecondPage(buildCaller(), secondCaller, readPage);

  expect(page.caller).toBe(secondCaller);
});
