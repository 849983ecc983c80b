import { listMargins } from '@tidyround/domain/contracts/margins';
import { listNonZeroAmounts } from '@tidyround/domain/payroll/amounts';
import { buildRules } from '@tidyround/domain/payroll/rules';
import { buildStatement } from '@tidyround/domain/payroll/statements';
import { DEFAULT_SETTINGS } from '@tidyround/domain/people/organizations';
import { indexRecords } from '@tidyround/domain/records/snapshot';
import {
  addDays,
  datesBetween,
  minutesBetween,
} from '@tidyround/domain/time/dates';
import { instantOf } from '@tidyround/domain/time/zone';
import { describe, expect, test } from 'vitest';

const timeZone = 'Europe/Paris';

/** Work on `date`, in stretches such as '08:00-10:00'. An earlier end is on the next day. */
const buildTime = (date, stretches, siteId = 'quay') => {
  const intervals = stretches.split(' ').map(stretch => {
    const [start, end] = stretch.split('-');
    return {
      start: instantOf(date, start, timeZone),
      end: instantOf(end < start ? addDays(date, 1) : date, end, timeZone),
    };
  });
  return {
    date,
    siteId,
    intervals,
    startedAt: intervals[0].start,
    endedAt: intervals.at(-1).end,
    workedMin: intervals.reduce(
      (sum, { start, end }) => sum + minutesBetween(start, end),
      0,
    ),
  };
};

const buildTimes = (from, to, stretches) =>
  datesBetween(from, to).map(date => buildTime(date, stretches));

/** The amounts of `month` that are not zero. `contracts` maps a first day to weekly hours. */
const countAmounts = (month, times, options = {}) => {
  const { settings, contracts = {}, holidays = [] } = options;
  const records = indexRecords({
    organizations: [{ id: 'org', ...DEFAULT_SETTINGS, ...settings }],
    holidays: holidays.map(date => ({ id: date, date })),
    'work-contracts': Object.entries(contracts).map(([from, hours]) => ({
      id: from,
      userId: 'awa',
      from,
      weeklyMin: hours * 60,
    })),
  });
  const rules = buildRules(records, month);
  const { amounts } = buildStatement(
    { userId: 'awa', times, unworkedEntries: [] },
    { month, getRules: () => rules, timeZone },
  );
  return Object.fromEntries(listNonZeroAmounts(amounts));
};

describe('night, Sunday and holiday minutes', () => {
  test.for([
    ['a Saturday night', '2027-03-06', '22:00-02:00', [240, 240, 120]],
    [
      'the night that loses an hour',
      '2027-03-27',
      '20:00-07:00',
      [600, 480, 360],
    ],
    [
      'the night that gains an hour',
      '2027-10-30',
      '20:00-07:00',
      [720, 600, 480],
    ],
    [
      'a Sunday with a pause over 06:00',
      '2027-03-07',
      '05:00-05:45 06:15-08:00',
      [150, 45, 150],
    ],
    ['the last night of a month', '2027-02-28', '22:00-02:00', [240, 240, 120]],
  ])('are split by the wall clock on %s', ([, date, stretches, expected]) => {
    const [workedMin, nightMin, sundayMin] = expected;

    expect(
      countAmounts(date.slice(0, 7), [buildTime(date, stretches)]),
    ).toEqual({ workedMin, nightMin, sundayMin });
  });

  test('coincide on a Sunday night that is a holiday', () => {
    const times = [buildTime('2027-08-15', '20:00-01:00')];

    expect(
      countAmounts('2027-08', times, { holidays: ['2027-08-15'] }),
    ).toEqual({
      workedMin: 300,
      nightMin: 240,
      sundayMin: 240,
      holidayMin: 240,
    });
  });

  test('follow a night window that does not cross midnight', () => {
    const settings = { nightStart: '00:00', nightEnd: '05:00' };
    const times = [buildTime('2027-03-02', '22:00-06:00')];

    expect(countAmounts('2027-03', times, { settings }).nightMin).toBe(300);
  });

  test('count hours that were entered without times on their date', () => {
    const time = { date: '2027-03-07', workedMin: 90, intervals: [] };

    expect(countAmounts('2027-03', [time])).toEqual({
      workedMin: 90,
      sundayMin: 90,
    });
  });
});

describe('travel', () => {
  test.for([
    ['counts a gap of exactly the limit', '10:30-12:00', 'depot', 30],
    ['excludes a gap over the limit', '10:31-12:00', 'depot', undefined],
    ['excludes a gap at one site', '10:20-12:00', 'quay', undefined],
  ])('%s', ([, stretch, siteId, expected]) => {
    const times = [
      buildTime('2027-03-02', '08:00-10:00'),
      buildTime('2027-03-02', stretch, siteId),
    ];

    expect(countAmounts('2027-03', times).travelMin).toBe(expected);
  });

  test('goes to the month of the visit that it leads to', () => {
    const times = [
      buildTime('2027-03-31', '22:00-06:00'),
      buildTime('2027-04-01', '06:20-08:00', 'depot'),
    ];

    expect(countAmounts('2027-03', times).travelMin).toBeUndefined();
    expect(countAmounts('2027-04', times)).toEqual({
      workedMin: 100,
      travelMin: 20,
    });
  });

  test('starts at the stop of a clock that was paused', () => {
    const endedAt = instantOf('2027-03-02', '10:40', timeZone);
    const times = [
      { ...buildTime('2027-03-02', '08:00-10:00'), endedAt },
      buildTime('2027-03-02', '11:00-12:00', 'depot'),
    ];

    expect(countAmounts('2027-03', times).travelMin).toBe(20);
  });
});

describe('extra time and overtime', () => {
  const thirtyEightHours = buildTimes(
    '2027-03-01',
    '2027-03-04',
    '08:00-17:30',
  );

  test.for([
    ['20 h', { '2027-01-01': 20 }, { extraMin: 900, overtimeMin: 180 }],
    ['39 h', { '2027-01-01': 39 }, { overtimeMin: 180 }],
    ['none', {}, { overtimeMin: 180 }],
  ])('of a 38 h week, when the contract is %s', ([, contracts, expected]) => {
    expect(countAmounts('2027-03', thirtyEightHours, { contracts })).toEqual({
      workedMin: 2280,
      ...expected,
    });
  });

  test('include travel', () => {
    const times = [
      buildTime('2027-03-02', '08:00-10:00'),
      buildTime('2027-03-02', '10:25-12:25', 'depot'),
    ];

    expect(
      countAmounts('2027-03', times, { contracts: { '2027-01-01': 4 } }),
    ).toEqual({ workedMin: 240, travelMin: 25, extraMin: 25 });
  });

  test('of the week across New Year go to January', () => {
    const times = [
      ...buildTimes('2026-12-28', '2026-12-31', '08:00-16:00'),
      buildTime('2027-01-01', '08:00-14:00'),
    ];
    const options = {
      contracts: { '2026-06-01': 20 },
      holidays: ['2027-01-01'],
    };

    expect(countAmounts('2026-12', times, options)).toEqual({
      workedMin: 1920,
    });
    expect(countAmounts('2027-01', times, options)).toEqual({
      workedMin: 360,
      holidayMin: 360,
      extraMin: 900,
      overtimeMin: 180,
    });
  });

  test('follow a contract that changes on a Wednesday from the next Monday', () => {
    const times = [
      ...buildTimes('2027-03-08', '2027-03-11', '08:00-16:00'),
      ...buildTimes('2027-03-15', '2027-03-18', '08:00-16:00'),
    ];
    const contracts = { '2027-01-01': 20, '2027-03-10': 30 };

    // 32 h is 12 h above the first contract, and 2 h above the second.
    expect(countAmounts('2027-03', times, { contracts })).toEqual({
      workedMin: 3840,
      extraMin: 840,
    });
  });
});

describe('margins', () => {
  const TERMS = {
    siteId: 'quay',
    from: '2027-01-01',
    until: null,
    soldMinPerMonth: 5100,
    monthlyPriceCents: 212_500,
    hourlyCostCents: 2100,
  };

  const countMargins = (contracts, minutesByDate) =>
    listMargins(
      indexRecords({
        'site-contracts': contracts.map((fields, id) => ({
          id,
          ...TERMS,
          ...fields,
        })),
      }),
      '2027-04',
      Object.entries(minutesByDate).map(([date, workedMin]) => ({
        siteId: 'quay',
        date,
        workedMin,
      })),
    );

  test('85 h sold for 2,125.00 and 94 h 41 worked at 21.00 leave 136.65', () => {
    expect(countMargins([{}], { '2027-04-06': 5681 })).toEqual([
      {
        siteId: 'quay',
        soldMin: 5100,
        workedMin: 5681,
        priceCents: 212_500,
        costCents: 198_835,
        marginCents: 13_665,
        soldMarginCents: 34_000,
      },
    ]);
  });

  test('terms that end on the 12th count 12 days of 30', () => {
    const minutesByDate = { '2027-04-12': 60, '2027-04-13': 60 };

    expect(
      countMargins([{ until: '2027-04-12' }], minutesByDate),
    ).toMatchObject([{ soldMin: 2040, priceCents: 85_000, costCents: 2100 }]);
  });

  test('new terms replace the earlier ones from their first day', () => {
    const newTerms = {
      from: '2027-04-16',
      monthlyPriceCents: 240_000,
      hourlyCostCents: 2400,
    };

    expect(
      countMargins([{}, newTerms], { '2027-04-15': 60, '2027-04-16': 60 }),
    ).toMatchObject([{ soldMin: 5100, priceCents: 226_250, costCents: 4500 }]);
  });

  test('a site without terms in the month is left out', () => {
    const contracts = [{}, { siteId: 'hall', from: '2027-05-01' }];

    expect(countMargins(contracts, { '2027-04-06': 7200 })).toMatchObject([
      { siteId: 'quay' },
    ]);
  });

  test('the site with the lowest margin comes first', () => {
    const contracts = [{ siteId: 'depot' }, {}];

    expect(countMargins(contracts, { '2027-04-06': 7200 })).toMatchObject([
      { siteId: 'quay', marginCents: -39_500 },
      { siteId: 'depot', marginCents: 212_500 },
    ]);
  });
});
