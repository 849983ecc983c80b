import { expect, test } from 'vitest';
import { restoreDraftValues } from '../../src/Hooks/restoreDraftValues.js';

const DRAFT = {
  values: { agentId: 'awa', date: '2027-03-10', place: 'Depot' },
  origin: { presets: { date: '2027-03-09' } },
};

test('the agent and day just chosen replace those of an older draft', () => {
  const presets = { agentId: 'jo', date: '2027-03-15' };
  expect(restoreDraftValues(DRAFT, presets)).toEqual({
    ...presets,
    place: 'Depot',
  });
});

test('reopening the form with the same presets keeps what was entered', () => {
  expect(restoreDraftValues(DRAFT, { date: '2027-03-09' })).toEqual(
    DRAFT.values,
  );
});
