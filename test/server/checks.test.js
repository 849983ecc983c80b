import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { writeTransaction } from '../../server/db/transaction.js';
import { accepted } from '../support/client.js';
import { test } from '../support/fixtures.js';
import { readPdf } from '../support/pdf.js';
import { jpeg } from '../support/pictures.js';
import { checkFields, inspect, noticesOf, rated } from '../support/quality.js';

const inspectWithPhotos = async (company, count, fields) => {
  const photoIds = Array.from({ length: count }, () => randomUUID());
  const check = await inspect(company, { photoIds, ...fields });
  for (const id of photoIds) {
    const photo = { id, ownerType: 'quality', ownerId: check.id };
    await accepted(company.supervisor.upload('/photos', photo, await jpeg()));
  }
  return check;
};

test('acceptance check 6: items rated 5, 3 and 4 score 80, with the comment and photos', async ({
  company,
}) => {
  const { agent, supervisor } = company;
  const { id, photoIds } = await inspectWithPhotos(company, 2, { score: 100 });

  expect(await agent.read(`/quality-checks/${id}`)).toMatchObject({
    score: 80,
    comment: 'Good work overall.',
    inspectorId: supervisor.id,
  });
  expect((await agent.list('photos')).map(photo => photo.id)).toEqual(photoIds);
  expect(await agent.list('notifications')).toMatchObject([
    {
      category: 'quality',
      targetId: id,
      body: 'Harbour Point · Thursday 4 March: 80 out of 100',
    },
  ]);
});

test('acceptance check 7: an edit changes agent, sector and comment, and is signed and dated', async ({
  server,
  company,
}) => {
  const { manager, agent, colleague, site, sector } = company;
  const { id } = await inspect(company);
  server.clock.set('2027-03-04T10:20:00.000Z');
  const changes = {
    agentId: colleague.id,
    sectorId: site.id,
    comment: 'It was Jo’s round.',
  };
  const edited = await manager.edit('quality-checks', id, changes);

  expect(edited).toMatchObject({
    ...changes,
    score: 80,
    updatedBy: manager.id,
  });
  expect(edited.updatedAt).toMatch(/^2027-03-04T10:2/);
  expect(edited.history).toMatchObject([
    { at: edited.updatedAt, by: manager.id },
  ]);
  expect(edited.history[0].changes).toEqual({
    agentId: { from: agent.id, to: colleague.id },
    sectorId: { from: sector.id, to: site.id },
    comment: { from: 'Good work overall.', to: 'It was Jo’s round.' },
  });
});

test('new ratings recompute the score and tell the agent, and an edit that changes nothing leaves no trace', async ({
  company,
}) => {
  const { supervisor, agent } = company;
  const { id } = await inspect(company);
  const edit = () =>
    supervisor.edit('quality-checks', id, { items: rated(1, 2), score: 99 });
  await edit();

  expect(await edit()).toMatchObject({
    score: 30,
    history: [{ changes: { score: { from: 80, to: 30 } } }],
  });
  expect(await noticesOf(agent)).toEqual([
    'New quality check',
    'Quality score corrected',
  ]);
});

test('changing the agent takes the check, its photos and its notification from the first one’s device', async ({
  company,
  deviceOf,
}) => {
  const { supervisor, agent, colleague } = company;
  const { id, photoIds } = await inspectWithPhotos(company, 1, {
    comment: 'Awa was late.',
  });
  const device = await deviceOf(agent);
  const held = () =>
    ['quality-checks', 'photos', 'notifications'].map(
      entity => device.records().all(entity).length,
    );
  expect(held()).toEqual([1, 1, 1]);

  await supervisor.edit('quality-checks', id, {
    agentId: colleague.id,
    comment: 'Fine.',
  });
  await device.sync();

  const file = `/photos/${photoIds[0]}/file`;
  expect(held()).toEqual([0, 0, 0]);
  expect((await agent.get(file)).status).toBe(404);
  expect((await colleague.get(file)).status).toBe(200);
  expect(await noticesOf(colleague)).toEqual(['New quality check']);
  expect(await colleague.list('quality-checks')).toMatchObject([
    { comment: 'Fine.', history: [] },
  ]);
});

test('a check that is corrected before it syncs tells only the right agent', async ({
  company,
}) => {
  const { supervisor, agent, colleague } = company;
  const id = randomUUID();
  const writes = [
    {
      method: 'POST',
      path: '/quality-checks',
      body: checkFields(company, { id }),
    },
    {
      method: 'PATCH',
      path: `/quality-checks/${id}`,
      body: { agentId: colleague.id },
    },
  ];
  await accepted(supervisor.post('/batch', { writes }));

  expect(await noticesOf(agent)).toEqual([]);
  expect(await noticesOf(colleague)).toEqual(['New quality check']);
});

test('bad input is refused under its field, in a new check and in an edit', async ({
  company,
}) => {
  const { manager, supervisor, outsider } = company;
  const elsewhere = await manager.create('sites', { name: 'Linden Clinic' });
  const check = await inspect(company);
  const cases = [
    [{ items: [] }, 400, { items: 'required' }],
    [{ items: rated(6) }, 400, { 'items.0.rating': 'out_of_range' }],
    [{ items: rated(5, -1) }, 400, { 'items.1.rating': 'out_of_range' }],
    [{ items: rated(2.5) }, 400, { 'items.0.rating': 'not_whole' }],
    [{ items: rated(5, 4, null) }, 400, { 'items.2.rating': 'required' }],
    [
      { items: [{ label: ' ', rating: 3 }] },
      400,
      { 'items.0.label': 'required' },
    ],
    [{ items: rated(...Array(101).fill(3)) }, 400, { items: 'too_many' }],
    [{ comment: 'x'.repeat(1001) }, 400, { comment: 'too_long' }],
    [
      { photoIds: Array.from({ length: 11 }, () => randomUUID()) },
      400,
      { photoIds: 'too_many' },
    ],
    [{ sectorId: elsewhere.id }, 400, { sectorId: 'not_in_site' }],
    [{ agentId: randomUUID() }, 400, { agentId: 'unknown' }],
    [{ agentId: outsider.id }, 403, { agentId: 'not_in_team' }],
    [{ agentId: supervisor.id }, 403, { agentId: 'not_in_team' }],
  ];

  for (const [input, status, fields] of cases) {
    const refusal = { status, body: { error: { fields } } };
    expect(
      await supervisor.post('/quality-checks', checkFields(company, input)),
    ).toMatchObject(refusal);
    expect(
      await supervisor.patch(`/quality-checks/${check.id}`, input),
    ).toMatchObject(refusal);
  }
  expect(await manager.list('quality-checks')).toEqual([check]);
});

test('a check is read-only for the person it is about, and hidden from the rest', async ({
  company,
}) => {
  const { manager, supervisor, otherSupervisor, agent, colleague } = company;
  const path = `/quality-checks/${(await inspect(company)).id}`;
  const statusesFor = async person => [
    (await person.get(path)).status,
    (await person.get(`${path}/pdf`)).status,
    (await person.patch(path, { items: rated(5) })).status,
  ];
  expect(await statusesFor(agent)).toEqual([200, 200, 403]);
  expect(await statusesFor(colleague)).toEqual([404, 404, 404]);
  expect(await statusesFor(otherSupervisor)).toEqual([404, 404, 404]);
  expect(
    (await agent.post('/quality-checks', checkFields(company))).status,
  ).toBe(403);

  await accepted(manager.patch(path, { agentId: supervisor.id }));
  expect(await statusesFor(supervisor)).toEqual([200, 200, 403]);
});

test('a re-check links only to a check that its inspector can read', async ({
  company,
}) => {
  const { otherSupervisor, outsider } = company;
  const { id: recheckOf } = await inspect(company);
  const { body } = await otherSupervisor.post(
    '/quality-checks',
    checkFields(company, { agentId: outsider.id, recheckOf }),
  );

  expect(body.error.fields).toEqual({ recheckOf: 'unknown' });
  expect(await inspect(company, { recheckOf })).toMatchObject({ recheckOf });
});

test('a manager keeps one default checklist and one per site, which everyone reads', async ({
  company,
}) => {
  const { manager, supervisor, agent, site } = company;
  const path = '/checklist-templates';
  const standard = await manager.create('checklist-templates', {
    labels: ['Floors'],
  });
  const own = await manager.create('checklist-templates', {
    siteId: site.id,
    labels: ['Lifts'],
  });
  const fieldsRefused = async body =>
    (await manager.post(path, body)).body.error.fields;

  expect(await fieldsRefused({ labels: ['Bins'] })).toEqual({
    siteId: 'has_template',
  });
  expect(await fieldsRefused({ siteId: site.id, labels: ['Bins'] })).toEqual({
    siteId: 'has_template',
  });
  expect(await fieldsRefused({ labels: [] })).toEqual({ labels: 'required' });
  expect(
    (await supervisor.patch(`${path}/${own.id}`, { labels: ['Bins'] })).status,
  ).toBe(403);

  await manager.edit('checklist-templates', standard.id, {
    labels: ['Bins', 'Floors'],
  });
  await accepted(manager.send('DELETE', `${path}/${own.id}`));
  expect(await agent.list('checklist-templates')).toMatchObject([
    { siteId: null, labels: ['Bins', 'Floors'] },
  ]);
});

test('the database itself lets no agent write a check, and only a manager a checklist', async ({
  server,
  company,
}) => {
  const { manager, supervisor, agent } = company;
  await inspect(company);
  await manager.create('checklist-templates', { labels: ['Floors'] });
  const copy = table => `insert into ${table}
    select (jsonb_populate_record(t, jsonb_build_object('id', gen_random_uuid()))).*
    from ${table} t limit 1`;
  const whoCan = async sql => {
    const roles = [];
    for (const person of [agent, supervisor, manager]) {
      const result = await writeTransaction(server.pool, [person], db =>
        db.query(sql),
      ).catch(error => error);
      if (result.rowCount > 0) roles.push(person.role);
    }
    return roles;
  };

  expect(await whoCan('update quality_checks set score = 100')).toEqual([
    'supervisor',
    'manager',
  ]);
  expect(await whoCan(copy('quality_checks'))).toEqual([
    'supervisor',
    'manager',
  ]);
  expect(await whoCan('delete from quality_checks')).toEqual([]);
  expect(await whoCan(`update checklist_templates set labels = '[]'`)).toEqual([
    'manager',
  ]);
  expect(await whoCan(copy('checklist_templates'))).toEqual(['manager']);
  expect(await whoCan('delete from checklist_templates')).toEqual(['manager']);
});

const pdfOf = async ({ supervisor }, { id }) =>
  readPdf(await supervisor.read(`/quality-checks/${id}/pdf`));

test('a check’s PDF holds the organisation, site, score, items, comment and ten photos', async ({
  company,
}) => {
  const items = [
    ...rated(5),
    { label: 'Washrooms', rating: 2, note: 'Limescale on the taps' },
  ];
  const comment = 'Łazienka, Nguyễn, Уборка, œ €';
  const { text, pictureSizes } = await pdfOf(
    company,
    await inspectWithPhotos(company, 10, { items, comment }),
  );

  expect(text).toContain('Brightside Cleaning');
  expect(text).toContain('Harbour Point 14 Quay Street 70 / 100');
  expect(text).toContain('Floors 5 / 5 Washrooms 2 / 5 Limescale on the taps');
  expect(text).toContain(comment);
  expect(pictureSizes).toHaveLength(10);
});

test('a comment in a script that the PDF’s font lacks is marked, never dropped', async ({
  company,
}) => {
  const { text } = await pdfOf(
    company,
    await inspect(company, { comment: 'Room 清洁 12' }),
  );
  expect(text).toContain('Room \uFFFD\uFFFD 12');
});
