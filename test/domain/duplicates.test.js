import { findOrganiserClashes } from '@tidyround/domain/appointments/clashes';
import { findSameName } from '@tidyround/domain/imports/matching';
import { readSnapshot } from '@tidyround/domain/records/snapshot';
import { findOverlappingAbsences } from '@tidyround/domain/requests/absences';
import { expect, test } from 'vitest';

const buildRecords = (entity, list) =>
  readSnapshot({ [entity]: new Map(list.map(record => [record.id, record])) });

const listIds = records => records.map(({ id }) => id);

const TEAMS = buildRecords('teams', [
  { id: 'stored', name: 'Équipe Nord-Est' },
]);

test('a name is a duplicate whatever its case, accents and spacing', () => {
  expect(findSameName(TEAMS, 'teams', { name: 'equipe  nord est ' }).id).toBe(
    'stored',
  );
});

test('a record is no duplicate of itself', () => {
  expect(
    findSameName(TEAMS, 'teams', TEAMS.get('teams', 'stored')),
  ).toBeUndefined();
});

test('an organiser clashes only with their own overlapping appointments', () => {
  const appointment = {
    organiserId: 'karim',
    agentId: 'jo',
    status: 'scheduled',
    at: '2027-03-05T13:00:00.000Z',
    durationMin: 30,
  };
  const records = buildRecords('appointments', [
    { ...appointment, id: 'overlapping', at: '2027-03-05T13:15:00.000Z' },
    { ...appointment, id: 'adjacent', at: '2027-03-05T13:30:00.000Z' },
    { ...appointment, id: 'cancelled', status: 'cancelled' },
    { ...appointment, id: 'other organiser', organiserId: 'sofia' },
  ]);

  const clashes = findOrganiserClashes(records, {
    ...appointment,
    agentId: 'awa',
  });

  expect(listIds(clashes)).toEqual(['overlapping']);
});

test('leave overlaps the pending and accepted absences that share a day', () => {
  const leave = {
    type: 'absence',
    authorId: 'awa',
    outcome: null,
    firstDay: '2027-03-08',
    lastDay: '2027-03-10',
  };
  const records = buildRecords('requests', [
    { ...leave, id: 'pending', firstDay: '2027-03-10', lastDay: '2027-03-12' },
    { ...leave, id: 'accepted', outcome: 'accepted' },
    { ...leave, id: 'refused', outcome: 'refused' },
    { ...leave, id: 'later', firstDay: '2027-03-11', lastDay: '2027-03-12' },
  ]);

  expect(listIds(findOverlappingAbsences(records, leave))).toEqual([
    'pending',
    'accepted',
  ]);
});
