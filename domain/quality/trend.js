import { sortBy } from '../text/sorting.js';
import { addDays, mondayOf } from '../time/dates.js';
import { averageScore } from './score.js';

/** The checks that count in scores, trends and documents: all but the voided ones. */
export const findValidChecks = (records, match) =>
  records.where('quality-checks', { ...match, voided: false });

const firstOfMonth = date => `${date.slice(0, 8)}01`;

/** The spans that a trend covers: `count` steps, each beginning on `startOf` its dates. */
export const PERIODS = {
  '7-days': { count: 7, step: 'day', startOf: date => date },
  '4-weeks': { count: 4, step: 'week', startOf: mondayOf },
  '8-weeks': { count: 8, step: 'week', startOf: mondayOf },
  '6-months': { count: 6, step: 'month', startOf: firstOfMonth },
};

/** The first day of each step, oldest first. The last step holds today. */
export const stepsOf = ({ count, startOf }, today) => {
  const starts = [startOf(today)];
  while (starts.length < count) starts.unshift(startOf(addDays(starts[0], -1)));
  return starts;
};

/** The period's `average`, and its `steps` as `{ from, score }`. No check gives null. */
export const scoreTrend = (checks, period, today) => {
  const groups = new Map(stepsOf(period, today).map(from => [from, []]));
  checks.forEach(check => groups.get(period.startOf(check.date))?.push(check));
  return {
    average: averageScore([...groups.values()].flat()),
    steps: [...groups].map(([from, group]) => ({
      from,
      score: averageScore(group),
    })),
  };
};

const orderOf = ({ date, createdAt }) => date + createdAt;

export const latestFirst = checks => sortBy(checks, orderOf).reverse();

/** The baseline of `check` among `checks`: the one that it re-checks, or else its agent's previous one. */
export const findBaselineCheck = (check, checks) =>
  latestFirst(checks).find(other =>
    check.recheckOf
      ? other.id === check.recheckOf
      : other.agentId === check.agentId && orderOf(other) < orderOf(check),
  );
