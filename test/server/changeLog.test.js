import { EVERYONE } from '@tidyround/domain/records/audience';
import { expect, test } from 'vitest';
import { buildChangeEvent } from '../../server/sync/changeEvents.js';
import { createChangeLog } from '../../server/sync/changeLog.js';

const CURSOR_STAMP = 10;

/** `commits` maps each stamp to the audiences of its rows. */
const findPublicStamps = (commits, options) => {
  const { initialStamp = 0, clockStamp = 20, role = 'agent' } = options ?? {};
  const changeLog = createChangeLog(initialStamp);
  for (const [stamp, audiences] of Object.entries(commits)) {
    const readerships = audiences.map(audience => ({ audience }));
    changeLog.addEvent(buildChangeEvent('org', Number(stamp), readerships));
  }
  const caller = {
    actor: { id: 'awa', role },
    reach: ['awa'],
    clock: { stamp: clockStamp },
  };
  return changeLog
    .findPublicEvents(caller, CURSOR_STAMP)
    ?.map(({ stamp }) => stamp);
};

test('a caller has missed nothing when later commits concern only other users', () => {
  expect(findPublicStamps({ 10: [['awa']], 20: [['tom']] })).toEqual([]);
});

test('a commit counts as public when its restricted rows concern only other users', () => {
  expect(findPublicStamps({ 15: [EVERYONE, ['tom']], 20: [['tom']] })).toEqual([
    15,
  ]);
});

test('a commit with no restricted row is public for a manager too', () => {
  expect(findPublicStamps({ 20: [EVERYONE] }, { role: 'manager' })).toEqual([
    20,
  ]);
});

const MANY_USER_IDS = Array.from({ length: 181 }, (_, index) => `user${index}`);

test.for([
  ['a later commit concerns the caller', { 15: [['awa']], 20: [['tom']] }],
  [
    'a public commit also has a row for the caller',
    { 20: [EVERYONE, ['awa']] },
  ],
  ['a commit has too many readers to name', { 20: [MANY_USER_IDS] }],
  [
    'a manager missed any restricted row',
    { 20: [['tom']] },
    { role: 'manager' },
  ],
  ['the log starts after the cursor', { 20: [['tom']] }, { initialStamp: 15 }],
  ['the log is behind the clock', { 20: [['tom']] }, { clockStamp: 30 }],
  ['the log is empty', {}],
  [
    'a commit for the caller has expired from the log',
    { 15: [['awa']], 900_000: [['tom']] },
    { clockStamp: 900_000 },
  ],
])('a caller needs a read of their own when %s', ([, commits, options]) => {
  expect(findPublicStamps(commits, options)).toBeUndefined();
});
