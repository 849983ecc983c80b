import { changesBetween } from '@tidyround/domain/quality/history';
import { bandOf, scoreOf, weakItems } from '@tidyround/domain/quality/score';
import { checklistFor } from '@tidyround/domain/quality/templates';
import {
  PERIODS,
  findBaselineCheck,
  scoreTrend,
  stepsOf,
} from '@tidyround/domain/quality/trend';
import { wordChanges } from '@tidyround/domain/quality/wording';
import { expect, test } from 'vitest';
import { rated } from '../support/quality.js';

test.for([
  [[5, 3, 4], 80],
  [[3, 3, 3, 3, 3, 3, 3, 2], 58],
  [[5, 5, 4], 93],
  [[0], 0],
  [[5], 100],
])('ratings of %j score %i', ([ratings, score]) => {
  expect(scoreOf(rated(...ratings))).toBe(score);
});

test('scores are green from 80 and amber from 60', () => {
  expect([80, 79, 60, 59].map(bandOf)).toEqual([
    'good',
    'warning',
    'warning',
    'bad',
  ]);
});

test('items under 4 are the weak ones', () => {
  expect(weakItems(rated(0, 3, 4)).map(({ label }) => label)).toEqual([
    'Floors',
    'Washrooms',
  ]);
});

test('a checklist is the site’s own, else the default, else a standard one in the user’s language', () => {
  const templates = [
    { siteId: null, labels: ['Floors'] },
    { siteId: 'clinic', labels: ['Couches'] },
  ];
  expect(checklistFor(templates, 'clinic', 'en')).toEqual(['Couches']);
  expect(checklistFor(templates, 'school', 'en')).toEqual(['Floors']);
  expect(checklistFor([], 'school', 'fr').slice(0, 2)).toEqual([
    'Sols',
    'Bureaux et surfaces',
  ]);
});

test('a trend averages each week from its Monday, and leaves a gap for a week with no check', () => {
  const checks = [
    { date: '2027-02-07', score: 0 },
    { date: '2027-02-08', score: 60 },
    { date: '2027-02-28', score: 70 },
    { date: '2027-03-01', score: 80 },
    { date: '2027-03-04', score: 91 },
  ];
  expect(scoreTrend(checks, PERIODS['4-weeks'], '2027-03-04')).toEqual({
    average: 75,
    steps: [
      { from: '2027-02-08', score: 60 },
      { from: '2027-02-15', score: null },
      { from: '2027-02-22', score: 70 },
      { from: '2027-03-01', score: 86 },
    ],
  });
});

test('six months reach back over the new year', () => {
  expect(stepsOf(PERIODS['6-months'], '2027-03-31').join(' ')).toBe(
    '2026-10-01 2026-11-01 2026-12-01 2027-01-01 2027-02-01 2027-03-01',
  );
});

test('the check before goes by the date of the inspection, then by when it was saved', () => {
  const morning = { date: '2027-03-04', createdAt: '2027-03-04T08:00' };
  const evening = { date: '2027-03-04', createdAt: '2027-03-04T18:00' };
  const backdated = { date: '2027-03-01', createdAt: '2027-03-05T09:00' };
  const checks = [evening, backdated, morning];
  expect(checks.map(check => findBaselineCheck(check, checks))).toEqual([
    morning,
    undefined,
    backdated,
  ]);
});

const FAILED_CHECK = {
  id: 'failed',
  agentId: 'awa',
  date: '2027-03-01',
  createdAt: '',
};

test('a re-check is compared with the check that it repeats', () => {
  const between = { ...FAILED_CHECK, id: 'between', date: '2027-03-02' };
  const recheck = { ...between, date: '2027-03-03', recheckOf: 'failed' };
  expect(findBaselineCheck(recheck, [FAILED_CHECK, between])).toBe(
    FAILED_CHECK,
  );
});

test('a check is not compared with another agent’s', () => {
  const check = { agentId: 'jo', date: '2027-03-02', createdAt: '' };
  expect(findBaselineCheck(check, [FAILED_CHECK])).toBeUndefined();
});

test('an edit reads as one line for each thing that changed', () => {
  const names = { awa: 'Awa Diallo', jo: 'Jo Okafor' };
  const records = { get: (entity, id) => ({ displayName: names[id] }) };
  const changes = changesBetween(
    {
      agentId: 'awa',
      score: 80,
      items: rated(5, 3, 4),
      comment: '',
      photoIds: ['a', 'b'],
    },
    {
      agentId: 'jo',
      score: 47,
      items: [
        ...rated(5),
        { label: 'Washrooms', rating: 0, note: 'Limescale' },
        { label: 'Lift', rating: 2 },
      ],
      comment: 'Redo',
      photoIds: ['b', 'c', 'd'],
    },
  );
  expect(wordChanges(changes, { records, locale: 'en' })).toEqual([
    'Agent: Awa Diallo → Jo Okafor',
    'Score: 80 → 47',
    'Washrooms: 3/5 → 0/5 (Limescale)',
    'Desks: 4/5 → –',
    'Lift: – → 2/5',
    'Comment: – → “Redo”',
    '2 photos added',
    '1 photo removed',
  ]);
});
