import { answerCover } from '@tidyround/domain/requests/coverRequests';
import { getCoverStatus } from '@tidyround/domain/requests/coverStatus';
import { describe, expect } from 'vitest';
import { createCompany } from '../support/company.js';
import { offline, online } from '../support/device.js';
import { test as base } from '../support/fixtures.js';
import { START, TODAY } from '../support/server.js';
import { at, tapsOnVisit } from '../support/taps.js';
import { listNoticeBodies, listVisitField } from '../support/visits.js';

const FRIDAY = '2027-03-05';

/** Marks `agent` absent today and on Friday, and asks `colleague` to cover. */
const requestCover = async ({ plan, supervisor, agent, colleague }) => {
  const series = await plan({ weeklyRepeat: true, weekdays: [4, 5] });
  await supervisor.create('requests', {
    type: 'absence',
    outcome: 'accepted',
    subject: 'Time off',
    onBehalfOf: agent.id,
    firstDay: TODAY,
    lastDay: FRIDAY,
  });
  const fields = {
    userId: colleague.id,
    absenteeId: agent.id,
    visits: [TODAY, FRIDAY].map(date => ({ assignmentId: series.id, date })),
  };
  const { id } = await supervisor.create('cover-requests', fields);
  const sendAnswer = status => colleague.edit('cover-requests', id, { status });
  return { id, series, fields, sendAnswer };
};

const test = base.extend({
  cover: async ({ company }, provide) => provide(await requestCover(company)),
});

describe('the replacement for two visits', () => {
  let colleague, cover;

  test.beforeAll(async ({ server }) => {
    server.clock.set(START);
    const company = await createCompany(server);
    colleague = company.colleague;
    cover = await requestCover(company);
  });

  test('is asked once', async () => {
    expect(await colleague.list('cover-requests')).toMatchObject([
      { id: cover.id, status: 'asked' },
    ]);
  });

  test('is notified once', async () => {
    expect(await colleague.list('notifications')).toHaveLength(1);
  });

  test('has the visits before answering', async () => {
    expect(await listVisitField(colleague, 'state', TODAY, FRIDAY)).toEqual([
      'planned',
      'planned',
    ]);
  });
});

test('declining offline puts the visits back to cover', async ({
  cover,
  company: { supervisor, colleague },
  deviceOf,
}) => {
  const phone = await deviceOf(colleague);
  await phone.connect(offline);

  await phone.submit(answerCover, { id: cover.id, status: 'declined' });
  await phone.connect(online);

  expect(await listVisitField(supervisor, 'state', TODAY, FRIDAY)).toEqual([
    'to_cover',
    'to_cover',
  ]);
  expect(phone.records().all('assignments')).toEqual([]);
});

test('declining also gives back a visit whose site is closed', async ({
  cover,
  company: { manager, site, agent },
}) => {
  await manager.create('closures', {
    siteIds: [site.id],
    firstDay: FRIDAY,
    lastDay: FRIDAY,
    reason: 'Building works',
  });

  await cover.sendAnswer('declined');

  expect(await listVisitField(manager, 'agentIds', FRIDAY)).toEqual([
    [agent.id],
  ]);
});

test('the lead is notified when a cover request is declined', async ({
  cover,
  company: { supervisor },
}) => {
  await cover.sendAnswer('declined');

  expect(
    await listNoticeBodies(supervisor, 'assignment.coverDeclined'),
  ).toEqual([
    '2 visits to cover again. The first: Harbour Point, Thursday 4 March',
  ]);
});

test('starting one of the visits accepts the cover request', async ({
  cover,
  company: { supervisor, colleague },
  deviceOf,
}) => {
  await tapsOnVisit(colleague, cover.series).start('07:50');

  const records = (await deviceOf(supervisor)).records();

  expect(getCoverStatus(records, records.get('cover-requests', cover.id))).toBe(
    'accepted',
  );
  await expect(cover.sendAnswer('declined')).rejects.toThrow('cover_answered');
});

test('an accepted cover request cannot be declined', async ({ cover }) => {
  await cover.sendAnswer('accepted');

  await expect(cover.sendAnswer('declined')).rejects.toThrow('cover_answered');
});

test('a second lead cannot cover the same visits again', async ({
  cover,
  company: { manager, outsider },
}) => {
  await expect(
    manager.create('cover-requests', { ...cover.fields, userId: outsider.id }),
  ).rejects.toThrow('already_covered');
});

test('a supervisor cannot cover a visit that they may not read', async ({
  company: { plan, otherSupervisor, outsider },
}) => {
  const { id } = await plan({ agentIds: [] });

  await expect(
    otherSupervisor.create('cover-requests', {
      userId: outsider.id,
      visits: [{ assignmentId: id, date: TODAY }],
    }),
  ).rejects.toThrow('already_covered');
});

test('someone given a visit that has begun has 15 minutes before they are late', async ({
  server,
  company: { plan, supervisor, colleague },
}) => {
  const { id } = await plan({ agentIds: [] });
  server.clock.set(at('09:00'));
  await supervisor.create('cover-requests', {
    userId: colleague.id,
    visits: [{ assignmentId: id, date: TODAY }],
  });

  server.clock.set(at('09:10'));
  expect(await listVisitField(supervisor, 'state', TODAY)).toEqual(['planned']);
  server.clock.set(at('09:20'));
  expect(await listVisitField(supervisor, 'state', TODAY)).toEqual([
    'no_start',
  ]);
});
