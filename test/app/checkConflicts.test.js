import { editCheck } from '@tidyround/domain/quality/checks';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { expect } from 'vitest';
import { offline, online } from '../support/device.js';
import { YEAR_MS } from '../support/durations.js';
import { test as base } from '../support/fixtures.js';
import { inspect } from '../support/quality.js';
import { START } from '../support/server.js';

const test = base.extend({
  /** Two leads hold one check with no signal. Each `edit` comes a minute after the last. */
  twoLeadsOffline: ({ server, company, deviceOf }, provide) =>
    provide(async firstOptions => {
      const { id } = await inspect(company);
      const first = await deviceOf(company.supervisor, firstOptions);
      const second = await deviceOf(company.manager);
      await Promise.all([first.connect(offline), second.connect(offline)]);
      return {
        first,
        second,
        stored: () => company.manager.read(`/quality-checks/${id}`),
        edit: async (device, values) => {
          const seen = device.records().get('quality-checks', id);
          await device.submit(editCheck, { id, ...buildPatch(seen, values) });
          server.clock.advance(1);
        },
      };
    }),
});

test('one lead’s comment and another’s sector both survive', async ({
  company,
  twoLeadsOffline,
}) => {
  const { first, second, edit, stored } = await twoLeadsOffline();
  await edit(first, { comment: 'Descale weekly.' });
  await edit(second, { sectorId: company.site.id });
  await second.connect(online);
  await first.connect(online);

  expect(await stored()).toMatchObject({
    comment: 'Descale weekly.',
    sectorId: company.site.id,
  });
  expect(first.outbox().refused).toEqual([]);
});

test('a later comment that arrives first stands, and the other lead still has their text', async ({
  twoLeadsOffline,
}) => {
  const { first, second, edit, stored } = await twoLeadsOffline();
  await edit(first, { comment: 'Earlier' });
  await edit(second, { comment: 'Later' });
  await second.connect(online);
  await first.connect(online);

  expect((await stored()).comment).toBe('Later');
  expect(first.outbox().refused).toMatchObject([
    { body: { comment: 'Earlier' }, current: { comment: 'Later' } },
  ]);
});

test.for([
  ['right', 0],
  ['a year ahead', YEAR_MS],
  ['in 1970', -Date.parse(START)],
])(
  'a later comment replaces one from a phone whose clock is %s, and the history keeps both',
  async ([, clockErrorMs], { twoLeadsOffline }) => {
    const { first, second, edit, stored } = await twoLeadsOffline({
      clockErrorMs,
    });
    await edit(first, { comment: 'Earlier' });
    await edit(second, { comment: 'Later' });
    await first.connect(online);
    await second.connect(online);

    const check = await stored();
    expect(check.comment).toBe('Later');
    expect(check.history.map(({ changes }) => changes.comment.to)).toEqual([
      'Earlier',
      'Later',
    ]);
    expect(first.outbox().refused).toEqual([]);
    expect(second.syncStateOf(check.id)).toBe('replaced');
  },
);
