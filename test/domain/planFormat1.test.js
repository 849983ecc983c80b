import {
  upgradeAssignments,
  upgradePartId,
} from '@tidyround/domain/planning/format1';
import { getInheritedChanges } from '@tidyround/domain/planning/overrides';
import { getPartId } from '@tidyround/domain/planning/parts';
import { expect, test } from 'vitest';

const seriesId = '10000000-aaaa-4bbb-8ccc-dddddddddddd';

const weeklyPart = {
  id: seriesId,
  seriesId,
  date: '2027-03-04',
  originalDate: null,
  weeklyRepeat: true,
  weekdays: [4],
  cancelled: false,
  formerAgentIds: [],
  createdAt: '2027-03-01T09:00:00.000Z',
};

const exception = {
  ...weeklyPart,
  id: 'exception',
  date: '2027-03-11',
  originalDate: '2027-03-11',
  weeklyRepeat: false,
  start: '08:00',
  end: '10:00',
  createdAt: '2027-03-11T18:00:00.000Z',
};

test('a stored one-day change keeps every value, and is cancelled with its series', () => {
  const [, upgraded] = upgradeAssignments([weeklyPart, exception]);
  const seriesChanges = { end: '11:00', agentIds: ['jo'], cancelled: true };

  expect(getInheritedChanges(upgraded, seriesChanges)).toEqual({
    cancelled: true,
  });
});

test('a part that was split off has been scheduled since its series was', () => {
  const [, upgraded] = upgradeAssignments([weeklyPart, exception]);

  expect(upgraded.scheduledAt).toBe('2027-03-01T09:00:00.000Z');
});

test('a queued XOR id becomes the id that the same part gets now', () => {
  // The first group is that of `seriesId` XOR the date: 0x10000000 ^ 0x20270312.
  const queuedId = '30270312-aaaa-4bbb-8ccc-dddddddddddd';

  expect(upgradePartId(queuedId, [seriesId])).toBe(
    getPartId(seriesId, '2027-03-12'),
  );
});

test('an XOR id that the server has stored is kept', () => {
  const storedId = '30270312-aaaa-4bbb-8ccc-dddddddddddd';

  expect(upgradePartId(storedId, [seriesId, storedId])).toBe(storedId);
});
