/** One that the demo agent has yet to read, and one that most of the company has read. */
export const addAnnouncements = async ({
  create,
  at,
  day,
  people,
  placeOf,
}) => {
  const { elise, karim, awa, maria, jo, lena } = people;
  const { id: announcementId } = await create(
    elise,
    at(-3, '09:00'),
    'announcements',
    {
      text: 'The new work shirts have arrived. Collect yours from the office.',
      until: day(10),
    },
  );
  for (const [index, reader] of [karim, awa, maria, jo, lena].entries()) {
    await create(reader, at(-2, `1${index}:15`), 'announcement-reads', {
      announcementId,
    });
  }

  await create(karim, at(-1, '17:40'), 'announcements', {
    siteId: placeOf('Harbour Point').siteId,
    text: 'The lift is out of order. Use the side stairs.',
    until: day(5),
  });
};
