import { addMinutes } from '@tidyround/domain/time/dates';
import { sendTaps, tap } from './taps.js';

// Who asked, who goes, where, the day, what, and for past jobs the start and length.
const JOBS = [
  [
    'karim',
    'jo',
    'Corn Exchange',
    -38,
    'Clear up after the winter market',
    '10:00',
    170,
  ],
  [
    'sofia',
    'rita',
    'Riverside Hotel',
    -24,
    'Shampoo the carpet on the main stairs',
    '14:30',
    135,
  ],
  [
    'awa',
    'awa',
    'Linden Clinic',
    -12,
    'Coffee spilt in the waiting area',
    '12:50',
    25,
  ],
  [
    'karim',
    'tom',
    'Central Depot',
    -6,
    'Oil stain at loading bay 3',
    '13:00',
    80,
  ],
  [
    'sofia',
    'pavel',
    'Foundry Studios',
    -2,
    'Tidy the roof terrace after the launch party',
    '09:00',
    110,
  ],
  [
    'karim',
    'awa',
    'Harbour Point',
    1,
    'Clean the lift mirrors before the owner’s visit',
  ],
  [
    'sofia',
    'yusuf',
    'Foundry Studios',
    3,
    'Remove the builders’ dust from studio 4',
  ],
];

/** Ad-hoc interventions, done and still to do. */
export const addExtraJobs = async demo => {
  const { create, at, day, people, placeOf } = demo;
  for (const [asker, name, site, days, description, time, minutes] of JOBS) {
    const askedAt = time ? addMinutes(at(days, time), -5) : at(-1, '15:40');
    const job = await create(people[asker], askedAt, 'interventions', {
      adHoc: true,
      ...placeOf(site),
      agentIds: [people[name].id],
      date: day(days),
      description,
    });
    if (!time) continue;

    const start = at(days, time);
    await sendTaps(demo, people[name], [
      tap(job, start, { status: 'in_progress' }),
      tap(job, addMinutes(start, minutes), { status: 'done' }),
    ]);
  }
};
