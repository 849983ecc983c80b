const WEEKLY_HOURS = {
  awa: 35,
  jo: 24,
  lena: 10,
  maria: 24,
  tom: 16,
  ines: 12,
  rita: 10,
  pavel: 8,
  yusuf: 8,
};

/** The hours sold per month, and their price. */
const TERMS = {
  'Harbour Point': [90, 2520],
  'Linden Clinic': [105, 2940],
  'Maple School': [70, 1540],
  'Corn Exchange': [80, 2000],
  'Central Depot': [70, 2100],
  'Town Library': [68, 1770],
  'Riverside Hotel': [90, 2430],
};

const HOURLY_COST_CENTS = 2100;

/** Adds the agents' contract hours and the sites' terms. */
export const addContracts = async demo => {
  const { create, at, day, historyDays, people, placeOf } = demo;
  const { elise } = people;
  const signedAt = at(-historyDays - 5, '10:00');
  const from = day(-historyDays);

  for (const [name, hours] of Object.entries(WEEKLY_HOURS)) {
    await create(elise, signedAt, 'work-contracts', {
      userId: people[name].id,
      from,
      weeklyMin: hours * 60,
    });
  }
  for (const [site, [hours, price]] of Object.entries(TERMS)) {
    await create(elise, signedAt, 'site-contracts', {
      siteId: placeOf(site).siteId,
      from,
      soldMinPerMonth: hours * 60,
      monthlyPriceCents: price * 100,
      hourlyCostCents: HOURLY_COST_CENTS,
    });
  }
};
