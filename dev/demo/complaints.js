const SIGNATURE_PATH =
  'M20 80C40 0 70 10 45 90C70 30 85 40 85 70c20-30 20 10 45-10s10-30 15 5q40-30 100-25';

const DAYS_BETWEEN_CHECKS = {
  'Linden Clinic': 7,
  'Maple School': 3,
  'Corn Exchange': 14,
};

const addFixedComplaint = async demo => {
  const { create, edit, withPictures, at, day, placeOf } = demo;
  const { karim, maria } = demo.people;
  const place = placeOf('Linden Clinic', 'Reception');
  const subject = 'Reception floor left sticky';
  const complaint = await withPictures(
    karim,
    'request',
    ['leak'],
    ([photoId]) =>
      create(karim, at(-5, '09:10'), 'requests', {
        type: 'incident',
        siteId: place.siteId,
        subject,
        complainant: 'The practice manager',
        dueOn: day(-3),
        photoId,
      }),
  );
  const { id } = await create(karim, at(-5, '09:12'), 'interventions', {
    ...place,
    requestId: complaint.id,
    agentIds: [maria.id],
    date: day(-4),
    description: subject,
  });
  await edit(maria, at(-4, '14:00'), 'interventions', id, {
    status: 'in_progress',
  });
  await withPictures(maria, 'report', ['floor'], photoIds =>
    create(maria, at(-4, '14:40'), 'reports', {
      title: 'After the rework',
      interventionId: id,
      photoIds,
    }),
  );
  await edit(maria, at(-4, '14:40'), 'interventions', id, { status: 'done' });
  await edit(karim, at(-4, '15:05'), 'requests', complaint.id, {
    status: 'resolved',
  });
};

/** A fixed and an overdue complaint, a report that needs action, sites that are due, and a signature. */
export const addComplaints = async demo => {
  const { create, edit, at, day, placeOf, weakCheck } = demo;
  const { elise, karim, tom } = demo.people;
  await addFixedComplaint(demo);
  await create(karim, at(-3, '16:20'), 'requests', {
    type: 'incident',
    siteId: placeOf('Town Library').siteId,
    subject: 'Bins not emptied in the reading room',
    complainant: 'The head librarian',
    dueOn: day(-1),
  });
  await create(tom, at(-1, '18:05'), 'reports', {
    title: 'Damage found',
    body: 'The handle of the store room has come off.',
    siteId: placeOf('Linden Clinic').siteId,
    needsAction: true,
  });
  for (const [site, inspectEveryDays] of Object.entries(DAYS_BETWEEN_CHECKS)) {
    await edit(elise, at(-1, '09:00'), 'sites', placeOf(site).siteId, {
      inspectEveryDays,
      base: { inspectEveryDays: null },
    });
  }
  await edit(karim, weakCheck.createdAt, 'quality-checks', weakCheck.id, {
    signature: { name: 'The building manager', path: SIGNATURE_PATH },
  });
};
