export default {
  contracts: {
    plannedOfContract: '{{planned}} of {{contract}}',
    plannedAboveContract:
      '{{planned}} planned, above the contract of {{contract}}',
  },
  sync: {
    entities: {
      'work-contracts': 'Contract hours',
      'site-contracts': 'Contract terms',
    },
  },
  fieldNames: {
    nightStart: 'Night starts',
    nightEnd: 'Night ends',
    fullTimeWeeklyMin: 'Full-time week (hours)',
    travelGapMin: 'Longest travel gap (minutes)',
    currency: 'Currency',
    weeklyMin: 'Hours a week',
    soldMinPerMonth: 'Hours sold per month',
    monthlyPriceCents: 'Monthly price',
    hourlyCostCents: 'Hourly cost',
    from: 'From',
    until: 'Until',
  },
  fieldErrors: {
    not_a_currency: 'Use a three-letter code, such as EUR.',
    same_as_start: 'The end must differ from the start.',
  },
};
