import { expect, test } from 'vitest';
import { createAnnouncementLog } from '../../server/sync/announcementLog.js';

const createLog = userIdsByStamp => {
  const log = createAnnouncementLog();
  for (const [stamp, userId] of Object.entries(userIdsByStamp)) {
    log.addAnnouncement({
      orgId: 'org',
      stamp: Number(stamp),
      userIds: [userId],
    });
  }
  return log;
};

const createCaller = clockStamp => ({
  actor: { id: 'awa', orgId: 'org', role: 'agent' },
  reach: ['awa'],
  clock: { stamp: clockStamp },
});

test('a cursor is up to date when later commits concern only other users', () => {
  const log = createLog({ 10: 'awa', 20: 'tom' });
  expect(log.isUpToDate(createCaller(20), 10)).toBe(true);
});

test.for([
  [
    'a later commit concerns the caller',
    { 10: 'tom', 15: 'awa', 20: 'tom' },
    20,
  ],
  ['the log starts after the cursor', { 20: 'tom' }, 20],
  ['the log is behind the clock', { 10: 'tom', 20: 'tom' }, 30],
  ['the log is empty', {}, 20],
  [
    'a commit for the caller has expired from the log',
    { 10: 'tom', 15: 'awa', 900_000: 'tom' },
    900_000,
  ],
])('a cursor is not up to date when %s', ([, userIdsByStamp, clockStamp]) => {
  const log = createLog(userIdsByStamp);
  expect(log.isUpToDate(createCaller(clockStamp), 10)).toBe(false);
});
