import {
  buildFormerTeams,
  listTeamPeriods,
} from '@tidyround/domain/people/teamHistory';
import { expect, test } from 'vitest';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

/** A user who starts in `firstTeamId`, then makes each `[teamId, date]` move. */
const buildUser = (firstTeamId, ...moves) =>
  moves.reduce(
    (user, [teamId, date]) => ({
      teamId,
      formerTeams: buildFormerTeams(user, teamId, date),
    }),
    { teamId: firstTeamId, formerTeams: [] },
  );

test('a move takes effect on its own day', () => {
  const user = buildUser('north', ['south', '2027-03-10']);

  expect(listTeamPeriods(user, MARCH)).toEqual([
    { teamId: 'north', from: '2027-03-01', to: '2027-03-09' },
    { teamId: 'south', from: '2027-03-10', to: '2027-03-31' },
  ]);
});

test('the first team covers the days before it was given', () => {
  const user = buildUser(null, ['north', '2027-03-10']);

  expect(listTeamPeriods(user, MARCH)).toEqual([{ teamId: 'north', ...MARCH }]);
});

test('the days between two teams belong to neither', () => {
  const user = buildUser(
    'north',
    [null, '2027-02-20'],
    ['south', '2027-04-01'],
  );

  expect(listTeamPeriods(user, MARCH)).toEqual([{ teamId: null, ...MARCH }]);
});

test('a team that is left on the day it was joined gets no day', () => {
  const user = buildUser(
    'north',
    ['south', '2027-03-10'],
    ['east', '2027-03-10'],
  );

  expect(user.formerTeams).toEqual([
    { teamId: 'north', lastDay: '2027-03-09' },
  ]);
});
