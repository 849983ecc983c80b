const TAKEN = { status: 'in_progress' };
const ACCEPTED = { status: 'resolved', outcome: 'accepted' };

// Each step is who, on which day, at what time, and what they wrote.
const STORIES = [
  [
    [
      'awa',
      -24,
      '12:40',
      {
        type: 'other',
        subject: 'A second badge for the side door',
        site: 'Linden Clinic',
      },
    ],
    ['karim', -24, '15:05', TAKEN],
    [
      'karim',
      -21,
      '09:30',
      { status: 'resolved', comment: 'It is waiting at reception.' },
    ],
    ['karim', -18, '17:10', { status: 'closed' }],
  ],
  [
    [
      'lena',
      -8,
      '13:15',
      {
        type: 'absence',
        absenceKind: 'paid_leave',
        subject: 'Moving house',
        days: [0, 4],
      },
    ],
    ['karim', -8, '16:20', TAKEN],
    [
      'karim',
      -1,
      '17:45',
      { ...ACCEPTED, comment: 'Good luck with the move.' },
    ],
  ],
  [
    [
      'awa',
      -3,
      '09:50',
      {
        type: 'equipment',
        subject: 'The vacuum cleaner cuts out',
        description:
          'It stops after ten minutes and smells hot. I changed the bag and the filter.',
        site: 'Harbour Point',
      },
    ],
    [
      'karim',
      -3,
      '11:10',
      {
        ...TAKEN,
        comment: 'Please stop using it. I will bring the spare one.',
      },
    ],
    [
      'awa',
      -2,
      '08:20',
      { comment: 'Thank you. The old one is in the floor 2 cupboard.' },
    ],
  ],
  [
    [
      'ines',
      -2,
      '07:40',
      {
        type: 'equipment',
        subject: 'A wheel came off the trolley',
        site: 'Riverside Hotel',
      },
    ],
    ['sofia', -2, '10:00', { ...TAKEN, comment: 'A new wheel is on order.' }],
  ],
  [
    [
      'maria',
      -1,
      '08:25',
      {
        type: 'absence',
        absenceKind: 'paid_leave',
        subject: 'My sister’s wedding',
        days: [15, 18],
      },
    ],
  ],
  [
    [
      'tom',
      -1,
      '09:05',
      {
        type: 'incident',
        subject: 'Water under the basin in room 3',
        description:
          'The floor was slippery. I put out a sign and told the receptionist.',
        site: 'Linden Clinic',
        scenes: ['leak'],
      },
    ],
  ],
  [
    [
      'sofia',
      -1,
      '16:40',
      {
        type: 'equipment',
        subject: 'A second floor scrubber for the South team',
      },
    ],
  ],
];

export const addRequests = async demo => {
  const { create, edit, withPictures, at, day, people, placeOf } = demo;

  const file = (name, after, time, { site, days, scenes = [], ...fields }) => {
    const [firstDay, lastDay] = days?.map(day) ?? [];
    const siteId = site && placeOf(site).siteId;
    return withPictures(people[name], 'request', scenes, ([photoId]) =>
      create(people[name], at(after, time), 'requests', {
        ...fields,
        siteId,
        firstDay,
        lastDay,
        photoId,
      }),
    );
  };

  for (const [filing, ...steps] of STORIES) {
    const { id } = await file(...filing);
    for (const [name, after, time, fields] of steps) {
      await edit(people[name], at(after, time), 'requests', id, fields);
    }
  }
  return {};
};
