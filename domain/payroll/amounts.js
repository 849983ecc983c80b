import { ABSENCE_KINDS } from '../requests/absences.js';

/** Amounts are whole minutes under these names, with `absenceMin` by kind. */
export const CATEGORIES = [
  'workedMin',
  'nightMin',
  'sundayMin',
  'holidayMin',
  'travelMin',
  'extraMin',
  'overtimeMin',
  'missedMin',
];

const fillWithZero = names => Object.fromEntries(names.map(name => [name, 0]));

const NO_CATEGORIES = fillWithZero(CATEGORIES);
const NO_ABSENCES = fillWithZero(ABSENCE_KINDS);

export const createAmounts = () => ({
  ...NO_CATEGORIES,
  absenceMin: { ...NO_ABSENCES },
});

/** Adds `amounts` to `total` in place, or subtracts them with a `sign` of -1. */
export const addAmounts = (total, amounts, sign = 1) => {
  for (const name of CATEGORIES) total[name] += sign * amounts[name];
  for (const kind of ABSENCE_KINDS) {
    total.absenceMin[kind] += sign * amounts.absenceMin[kind];
  }
  return total;
};

export const sumAmounts = list =>
  list.reduce((total, amounts) => addAmounts(total, amounts), createAmounts());

/** `[name, minutes]` for each category, then for each kind of absence. */
export const listAmounts = amounts => [
  ...CATEGORIES.map(name => [name, amounts[name]]),
  ...ABSENCE_KINDS.map(kind => [kind, amounts.absenceMin[kind]]),
];

export const listNonZeroAmounts = amounts =>
  listAmounts(amounts).filter(([, minutes]) => minutes !== 0);

export const sumAbsences = ({ absenceMin }) =>
  ABSENCE_KINDS.reduce((total, kind) => total + absenceMin[kind], 0);
