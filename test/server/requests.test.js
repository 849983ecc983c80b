import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { jpeg } from '../support/pictures.js';
import { TODAY } from '../support/server.js';

const VACUUM = { type: 'equipment', subject: 'The vacuum cuts out' };
const AWAY = {
  type: 'absence',
  subject: 'Moving house',
  firstDay: TODAY,
  lastDay: '2027-03-05',
};

const change = (person, { id }, fields) =>
  person.patch(`/requests/${id}`, fields);
const verdictOf = async answer => {
  const { status, body } = await answer;
  return status === 400 ? body.error.fields : status;
};
const titlesFor = async person =>
  (await person.list('notifications'))
    .filter(({ category }) => category === 'request')
    .map(({ title }) => title);

test('acceptance check 9: taking a request on adds a second entry, and tells its author', async ({
  company: { agent, supervisor },
}) => {
  const request = await agent.create('requests', {
    ...VACUUM,
    status: 'closed',
  });
  await change(supervisor, request, {
    status: 'in_progress',
    comment: 'On my way',
  });

  expect(await agent.read(`/requests/${request.id}`)).toMatchObject({
    status: 'in_progress',
    assigneeId: supervisor.id,
    history: [
      { by: agent.id, status: 'open', comment: null },
      { by: supervisor.id, status: 'in_progress', comment: 'On my way' },
    ],
  });
  expect(await titlesFor(agent)).toEqual(['Request in progress']);
  expect(await supervisor.list('notifications')).toMatchObject([
    {
      title: 'New request',
      body: 'Awa Diallo · Equipment',
      targetId: request.id,
    },
  ]);
});

test('a status moves forward one step at a time', async ({
  company: { agent, supervisor },
}) => {
  const request = await agent.create('requests', VACUUM);
  const skipped = { status: 'skipped_step' };
  for (const [status, verdict] of [
    ['resolved', skipped],
    ['in_progress', 200],
    ['in_progress', 409],
    ['closed', skipped],
    ['resolved', 200],
    ['open', 409],
    ['closed', 200],
    ['done', { status: 'invalid' }],
  ]) {
    expect(
      await verdictOf(change(supervisor, request, { status })),
      status,
    ).toEqual(verdict);
  }
});

test('only the author’s leads process a request, and a supervisor never their own', async ({
  company,
}) => {
  const { agent, colleague, supervisor, otherSupervisor, manager } = company;
  const theirs = await agent.create('requests', VACUUM);
  const own = await supervisor.create('requests', VACUUM);
  for (const [person, request, verdict] of [
    [agent, theirs, 403],
    [colleague, theirs, 404],
    [otherSupervisor, theirs, 404],
    [supervisor, own, 403],
    [manager, own, 200],
  ]) {
    expect(
      await verdictOf(change(person, request, { status: 'in_progress' })),
    ).toBe(verdict);
  }
});

test('comments from either side all stay, and reach whoever is in charge', async ({
  company,
}) => {
  const { agent, supervisor, otherSupervisor, manager } = company;
  const request = await agent.create('requests', VACUUM);
  expect(await verdictOf(change(agent, request, { comment: '  ' }))).toEqual({
    comment: 'required',
  });
  expect(
    await verdictOf(
      change(supervisor, request, { assigneeId: otherSupervisor.id }),
    ),
  ).toEqual({ assigneeId: 'cannot_process' });

  await change(supervisor, request, { comment: 'Since when?' });
  await change(supervisor, request, { assigneeId: manager.id });
  const { body } = await change(agent, request, {
    comment: 'Monday',
    updatedAt: '2027-03-01T08:00:00.000Z',
  });

  expect(body.history.map(({ comment }) => comment)).toEqual([
    null,
    'Since when?',
    null,
    'Monday',
  ]);
  expect(await titlesFor(agent)).toEqual(['New comment', 'Request updated']);
  expect(await titlesFor(manager)).toEqual([
    'Request assigned to you',
    'New comment',
  ]);
  expect(await titlesFor(supervisor)).toEqual(['New request']);
});

test('a lead files with a photo on behalf of their own agents only', async ({
  company,
}) => {
  const { agent, colleague, outsider, supervisor } = company;
  const file = (person, { id }, fields) =>
    person.post('/requests', { ...VACUUM, onBehalfOf: id, ...fields });
  expect(await verdictOf(file(agent, colleague))).toBe(403);
  expect(await verdictOf(file(supervisor, outsider))).toBe(403);

  const id = randomUUID();
  const { body } = await file(supervisor, agent, { photoId: id });
  await supervisor.upload(
    '/photos',
    { id, ownerType: 'request', ownerId: body.id },
    await jpeg(),
  );
  expect(body).toMatchObject({
    authorId: agent.id,
    history: [{ by: supervisor.id }],
  });
  expect(await titlesFor(agent)).toEqual(['Request filed for you']);
  expect(await verdictOf(agent.get(`/photos/${id}/file`))).toBe(200);
  expect(await verdictOf(colleague.get(`/photos/${id}/file`))).toBe(404);
});

test('a bad request is refused under its field', async ({
  company: { manager },
}) => {
  for (const [fields, verdict] of [
    [{ lastDay: '2027-03-03' }, { lastDay: 'before_first_day' }],
    [{ lastDay: '2072-03-05' }, { lastDay: 'over_a_year' }],
    [
      { firstDay: null, lastDay: null },
      { firstDay: 'required', lastDay: 'required' },
    ],
    [
      { type: 'holiday', subject: ' ' },
      { type: 'invalid', subject: 'required' },
    ],
    [{ subject: 'x'.repeat(121) }, { subject: 'too_long' }],
    [
      { siteId: randomUUID(), onBehalfOf: randomUUID() },
      { siteId: 'unknown', onBehalfOf: 'unknown' },
    ],
    [{ lastDay: TODAY }, 201],
  ]) {
    expect(
      await verdictOf(manager.post('/requests', { ...AWAY, ...fields })),
    ).toEqual(verdict);
  }
});

test('only an accepted absence puts its days to cover, and a lead can correct it', async ({
  company: { agent, supervisor, plan },
}) => {
  await plan({ weeklyRepeat: true, weekdays: [4, 5, 6] });
  const request = await agent.create('requests', AWAY);
  const after = async fields => {
    const verdict = await verdictOf(change(supervisor, request, fields));
    const { items } = await supervisor.read(
      `/visits?from=${TODAY}&to=2027-03-06`,
    );
    return [
      verdict,
      items.filter(({ state }) => state === 'to_cover').map(({ date }) => date),
    ];
  };

  expect(await after({ outcome: 'accepted' })).toEqual([
    { outcome: 'not_editable' },
    [],
  ]);
  expect(await after({ status: 'in_progress' })).toEqual([200, []]);
  expect(await after({ status: 'resolved' })).toEqual([
    { outcome: 'required' },
    [],
  ]);
  expect(await after({ status: 'resolved', outcome: 'accepted' })).toEqual([
    200,
    [TODAY, '2027-03-05'],
  ]);
  expect(await after({ status: 'closed' })).toEqual([
    200,
    [TODAY, '2027-03-05'],
  ]);
  expect(await after({ lastDay: TODAY })).toEqual([200, [TODAY]]);
  expect(await after({ firstDay: '2027-03-05' })).toEqual([
    { lastDay: 'before_first_day' },
    [TODAY],
  ]);
  expect(await after({ outcome: 'refused' })).toEqual([200, []]);
  expect(await titlesFor(agent)).toEqual([
    'Request in progress',
    'Absence accepted',
    'Request closed',
    'Request updated',
    'Absence refused',
  ]);
});

test('a lead marks someone absent in one write, which nobody below a manager can do for themselves', async ({
  company: { agent, supervisor, manager },
}) => {
  const mark = (person, { id }) =>
    verdictOf(
      person.post('/requests', {
        ...AWAY,
        onBehalfOf: id,
        outcome: 'accepted',
      }),
    );
  expect([
    await mark(agent, agent),
    await mark(supervisor, supervisor),
    await mark(agent, {}),
    await mark(manager, agent),
  ]).toEqual([403, 403, 201, 201]);
  expect(await agent.list('requests')).toMatchObject([
    { status: 'open', outcome: null },
    { status: 'resolved', outcome: 'accepted' },
  ]);
  expect(await titlesFor(supervisor)).toEqual([
    'New request',
    'Absence in your team',
  ]);
});

test('an absence accepted months ahead is still on a new device when it begins', async ({
  server,
  company: { agent, supervisor },
}) => {
  const { id } = await supervisor.create('requests', {
    ...AWAY,
    firstDay: '2027-08-02',
    lastDay: '2027-08-20',
    onBehalfOf: agent.id,
    outcome: 'accepted',
  });
  // In steps, so that the sign-in stays alive.
  for (const month of ['04', '05', '06', '07', '08']) {
    server.clock.set(`2027-${month}-02T06:00:00.000Z`);
    expect((await supervisor.read('/sync')).changes.requests).toMatchObject([
      { id },
    ]);
  }
});

test.for([
  [undefined, 'other'],
  ['sick', 'sick'],
])(
  'an absence sent with the kind %s is stored as %s',
  async ([absenceKind, expectedKind], { company: { agent } }) => {
    const request = await agent.create('requests', { ...AWAY, absenceKind });

    expect(request.absenceKind).toBe(expectedKind);
  },
);

test('a lead corrects the kind of an absence', async ({
  company: { agent, supervisor },
}) => {
  const request = await agent.create('requests', AWAY);

  const { body } = await change(supervisor, request, { absenceKind: 'unpaid' });

  expect(body.absenceKind).toBe('unpaid');
});

test('only an absence takes a kind', async ({ company: { agent } }) => {
  const response = agent.post('/requests', {
    ...VACUUM,
    id: randomUUID(),
    absenceKind: 'sick',
  });

  expect(await verdictOf(response)).toEqual({ absenceKind: 'not_editable' });
});
