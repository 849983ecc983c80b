import { findActiveIntervention } from '@tidyround/domain/planning/today';
import { createOverlay } from '@tidyround/domain/records/overlay';
import { readSnapshot } from '@tidyround/domain/records/snapshot';
import { expect, test } from 'vitest';

const actor = { id: 'awa', role: 'agent' };
const now = '2027-03-04T15:00:00.000Z';

/** `lastEvents` maps an intervention id to the `[type, time]` of the actor's last event on it. */
const findActiveId = lastEvents => {
  const { records, stage } = createOverlay(readSnapshot({}));
  for (const [id, [type, time]] of Object.entries(lastEvents)) {
    const at = `2027-03-${time}:00.000Z`;
    const events = [
      { type: 'start', at },
      { type, at },
    ];
    const workTime = {
      id,
      interventionId: id,
      userId: actor.id,
      events,
      corrections: [],
    };
    stage({ save: { interventions: [{ id }], 'work-times': [workTime] } });
  }
  return findActiveIntervention({ records, actor, now })?.id;
};

test('a clock that has been running for days is still active', () => {
  expect(findActiveId({ gym: ['start', '01T08:00'] })).toBe('gym');
});

test('a running clock takes precedence over a paused one', () => {
  expect(
    findActiveId({ gym: ['pause', '04T14:30'], hall: ['start', '04T14:00'] }),
  ).toBe('hall');
});

test('the most recently paused clock is active', () => {
  expect(
    findActiveId({ gym: ['pause', '04T14:30'], hall: ['pause', '04T14:00'] }),
  ).toBe('gym');
});

test('a clock that has been paused for 8 hours is not active', () => {
  expect(findActiveId({ gym: ['pause', '04T07:00'] })).toBeUndefined();
});
