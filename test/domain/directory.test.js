import { createOverlay } from '@tidyround/domain/records/overlay';
import { readSnapshot } from '@tidyround/domain/records/snapshot';
import {
  buildDirectory,
  searchDirectory,
} from '@tidyround/domain/text/directory';
import { expect, test } from 'vitest';

const createSite = (name, clientName, addressText, active = true) => ({
  id: name,
  name,
  clientName,
  addressText,
  active,
});

const createAgent = (displayName, staffNumber, teamId) => ({
  id: displayName,
  displayName,
  staffNumber,
  teamId,
  role: 'agent',
  active: true,
});

const { records, stage } = createOverlay(readSnapshot({}));
stage({
  save: {
    teams: [{ id: 'north', supervisorId: 'supervisor' }],
    users: [
      createAgent('Zoé Bœuf', '007', 'north'),
      createAgent('Tom Baker', '008', 'south'),
    ],
    sites: [
      createSite('Corn Exchange', 'Quayside Estates', '1 Market Square'),
      createSite('Market Annex', '', '', false),
      createSite('Old Market', '', ''),
    ],
  },
});
const directory = buildDirectory(records, {
  id: 'supervisor',
  role: 'supervisor',
});

test.each([
  ['a name without its accents', 'boeuf zoe', ['Zoé Bœuf']],
  ['a staff number', '007', ['Zoé Bœuf']],
  ['a client', 'quayside', ['Corn Exchange']],
  [
    'names, then addresses, then archived sites',
    'market',
    ['Old Market', 'Corn Exchange', 'Market Annex'],
  ],
  ['nobody of another team', 'tom', []],
])('a supervisor’s search finds %s', (_, query, expectedIds) => {
  expect(
    searchDirectory(directory, query).map(({ record }) => record.id),
  ).toEqual(expectedIds);
});
