// Organiser, agent, type, days from today, time and place, then any other fields.
const PAST = [
  [
    ['karim', 'tom', 'interview', -40, '10:00', 'Head office'],
    { outcome: 'Trial period confirmed. Keeps the clinic round.' },
  ],
  [
    ['karim', 'awa', 'review', -21, '16:30', 'Head office'],
    {
      outcome: 'A very good quarter. Would like to train on the floor machine.',
    },
  ],
  [
    ['sofia', 'pavel', 'training', -5, '16:00', 'Foundry Studios'],
    {
      outcome: 'Knows the dilution chart.',
      followUp: 'Watch one evening round',
    },
    4,
  ],
];

const COMING = [
  [
    ['karim', 'awa', 'training', 1, '16:30', 'Head office'],
    {
      durationMin: 60,
      notes: 'The new floor machine. Bring your safety shoes.',
    },
  ],
  [['karim', 'jo', 'interview', 1, '14:00', 'Depot'], {}, 'confirms'],
  [['karim', 'maria', 'review', 5, '10:00', 'Head office'], {}, 'asks'],
  [
    ['sofia', 'rita', 'interview', 7, '14:00', 'Riverside Hotel'],
    {},
    'confirms',
  ],
];

const ANSWERS = {
  confirms: at => ({ confirmed: true, confirmedFor: at }),
  asks: at => ({ timeRequest: 'Any afternoon before 17:00', insteadOf: at }),
};

/** Appointments in every state, one of them with a follow-up that is late. */
export const addAppointments = async ({
  create,
  edit,
  at,
  day,
  people,
  weakCheck,
}) => {
  const book = ([organiser, agent, type, days, time, place], fields) =>
    create(
      people[organiser],
      at(Math.min(days, 0) - 1, '12:00'),
      'appointments',
      {
        agentId: people[agent].id,
        at: at(days, time),
        type,
        place,
        ...fields,
      },
    );

  const hold = async (slot, results, dueInDays, fields) => {
    const [organiser, , , days] = slot;
    const { id } = await book(slot, fields);
    return edit(people[organiser], at(days, '17:30'), 'appointments', id, {
      status: 'done',
      followUpDue: dueInDays ? day(dueInDays) : null,
      ...results,
    });
  };

  for (const past of PAST) await hold(...past);
  const review = await hold(
    ['karim', 'tom', 'review', -7, '10:00', 'Harbour Point'],
    {
      outcome:
        'The washrooms were rushed after late arrivals. Starts ten minutes earlier from now on.',
      followUp: 'Check arrival times again',
    },
    -2,
    { checkId: weakCheck.id },
  );
  await book(['karim', 'tom', 'review', 14, '10:00', 'Harbour Point'], {
    previousId: review.id,
  });

  for (const [slot, fields, answer] of COMING) {
    const booked = await book(slot, fields);
    if (!answer) continue;
    await edit(
      people[slot[1]],
      at(-1, '18:00'),
      'appointments',
      booked.id,
      ANSWERS[answer](booked.at),
    );
  }
  return {};
};
