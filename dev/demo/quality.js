import { MIN_HISTORY_DAYS } from './studio.js';

const CHECKLIST = [
  'Floors',
  'Washrooms',
  'Desks and surfaces',
  'Bins and waste',
  'Glass and mirrors',
];

const CLINIC_CHECKLIST = [
  'Floors',
  'Couches and trolleys',
  'Basins and taps',
  'Handles and switches',
  'Clinical waste',
  'Soap and paper refilled',
];

// Inspector, agent, site, sector, and the lowest rating that they usually get.
const BEATS = [
  ['karim', 'awa', 'Harbour Point', 'Floor 2 offices', 4],
  ['karim', 'tom', 'Linden Clinic', 'Consulting rooms', 3],
  ['sofia', 'ines', 'Riverside Hotel', 'Lobby', 4],
  ['karim', 'maria', 'Town Library', 'Reading room', 4],
  ['karim', 'awa', 'Linden Clinic', 'Reception', 4],
  ['karim', 'lena', 'Maple School', 'Canteen', 4],
  ['sofia', 'pavel', 'Foundry Studios', 'Open space', 3],
  ['karim', 'jo', 'Corn Exchange', 'Entrance hall', 4],
];

const FAULTS = [
  'Marks left along the edges',
  'Missed in two places',
  'Done in a hurry',
];

const PRAISE = [
  'Tidy and thorough. Thank you.',
  'The client is pleased with the standard.',
  '',
];

const rated = (ratings, notes = {}) =>
  CHECKLIST.map((label, index) => ({
    label,
    rating: ratings[index],
    note: notes[label],
  }));

const addRoutineChecks = async ({ random }, inspect) => {
  for (let daysAgo = MIN_HISTORY_DAYS; daysAgo > 0; daysAgo -= 1) {
    const beat = BEATS[daysAgo % BEATS.length];
    const [, , site, , usual] = beat;
    // Standards rise over the weeks, so that the trend has a story to tell.
    const lowest = daysAgo > 35 ? usual - 1 : usual;
    const items = (site === 'Linden Clinic' ? CLINIC_CHECKLIST : CHECKLIST).map(
      label => {
        const rating = random.between(lowest, 5);
        return {
          label,
          rating,
          note: rating < 4 ? random.oneOf(FAULTS) : null,
        };
      },
    );
    const comment = items.some(({ note }) => note)
      ? 'See the notes, and allow more time for those items.'
      : random.oneOf(PRAISE);
    await inspect(beat, daysAgo, { items, comment });
  }
};

// A weak score, its rework, and the re-check that proves the fix.
const addRecovery = async ({ create, edit, at, day, people }, inspect) => {
  const beat = ['karim', 'tom', 'Harbour Point', 'Washrooms'];
  const weakCheck = await inspect(
    beat,
    9,
    {
      items: rated([3, 1, 4, 2, 3], {
        Washrooms: 'Limescale on every tap',
        'Bins and waste': 'Two bins still full',
      }),
      comment:
        'Below our standard, and the client has noticed. To be redone this week.',
    },
    ['washroom', 'bins'],
  );
  const { id: checkId, siteId, sectorId } = weakCheck;
  const { id } = await create(people.karim, at(-9, '11:20'), 'interventions', {
    ...{ adHoc: true, siteId, sectorId, checkId },
    agentIds: [people.tom.id],
    date: day(-8),
    description: 'Descale the taps, empty the bins and polish the mirrors.',
  });
  await edit(people.tom, at(-8, '14:00'), 'interventions', id, {
    status: 'in_progress',
  });
  await edit(people.tom, at(-8, '15:10'), 'interventions', id, {
    status: 'done',
  });
  await inspect(
    beat,
    3,
    {
      items: rated([4, 5, 4, 5, 4]),
      comment: 'A clear improvement.',
      recheckOf: checkId,
    },
    ['glass'],
  );
  return weakCheck;
};

/** Two checklists and 8 weeks of checks. Gives the `weakCheck` that an appointment follows. */
export const addChecks = async studio => {
  const { create, edit, at, day, people, placeOf, withPictures } = studio;
  const addTemplate = fields =>
    create(
      people.elise,
      at(-MIN_HISTORY_DAYS - 5, '09:30'),
      'checklist-templates',
      fields,
    );
  await addTemplate({ labels: CHECKLIST });
  await addTemplate({
    siteId: placeOf('Linden Clinic').siteId,
    labels: CLINIC_CHECKLIST,
  });

  const inspect = (
    [inspector, agent, site, sector],
    daysAgo,
    fields,
    scenes = [],
  ) =>
    withPictures(people[inspector], 'quality', scenes, photoIds =>
      create(people[inspector], at(-daysAgo, '11:00'), 'quality-checks', {
        ...placeOf(site, sector),
        agentId: people[agent].id,
        date: day(-daysAgo),
        photoIds,
        ...fields,
      }),
    );

  await addRoutineChecks(studio, inspect);
  const weakCheck = await addRecovery(studio, inspect);
  const latest = await inspect(
    BEATS[0],
    2,
    {
      items: rated([5, 3, 5, 5, 5], { Washrooms: 'Limescale on the taps' }),
      comment: 'Good work overall.',
    },
    ['washroom', 'desk', 'floor'],
  );
  await edit(people.karim, at(-1, '11:20'), 'quality-checks', latest.id, {
    comment: 'Good work overall. The washrooms need descaling once a week.',
  });
  const duplicate = await inspect(BEATS[0], 2, { items: latest.items }, []);
  await edit(people.karim, at(-1, '11:25'), 'quality-checks', duplicate.id, {
    voided: true,
    voidReason: 'Entered twice',
  });
  return { weakCheck };
};
