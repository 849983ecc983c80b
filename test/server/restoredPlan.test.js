import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { takeBackup } from '../support/backups.js';
import { test as base } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';
import { at, tapsOnVisit } from '../support/taps.js';
import { listVisitField } from '../support/visits.js';

const [MARCH_5, MARCH_11] = ['2027-03-05', '2027-03-11'];
const BEFORE_RESTORE = at('12:00', MARCH_5);

const test = base.extend({
  /** Thursdays of `agent` and `outsider`, in a backup of 4 March at noon that is restored on 12 March. */
  series: async ({ server, company }, provide) => {
    const { plan, manager, supervisor, agent, colleague, outsider } = company;
    const series = await plan(
      { weeklyRepeat: true, agentIds: [agent.id, outsider.id] },
      manager,
    );
    server.clock.set(at('12:00'));
    await colleague.create('reports', { title: 'Leak' });
    const restore = await takeBackup(server);
    server.clock.set(at('09:00', '2027-03-12'));
    await restore([manager, supervisor, colleague, outsider]);
    await provide(series);
  },
  handOver: ({ series, company: { supervisor, colleague } }, provide) =>
    provide(updatedAt =>
      supervisor.create('handovers', {
        userId: series.agentIds[0],
        from: TODAY,
        toUserId: colleague.id,
        updatedAt,
      }),
    ),
  /** The crews of 4 and 11 March, without `outsider`. */
  listCrews: ({ company: { manager, outsider } }, provide) =>
    provide(async () => {
      const crews = await listVisitField(manager, 'agentIds', TODAY, MARCH_11);
      return crews.map(crew => crew.filter(id => id !== outsider.id));
    }),
});

test('a resent handover lets the successor resend a start', async ({
  company: { colleague },
  series,
  handOver,
}) => {
  await handOver(BEFORE_RESTORE);

  const taps = tapsOnVisit(colleague, series, MARCH_11);

  expect((await taps.start('08:00')).status).toBe(201);
});

test('a successor keeps their hours when a crew-mate resends first', async ({
  company: { supervisor, colleague, outsider },
  series,
  handOver,
}) => {
  const resendWork = async person => {
    const taps = tapsOnVisit(person, series, MARCH_11);
    await taps.start('08:00');
    await taps.complete('10:00', { updatedAt: at('10:00', MARCH_11) });
  };
  await resendWork(outsider);
  await handOver(BEFORE_RESTORE);

  await resendWork(colleague);

  const { items } = await supervisor.read(
    `/hours?from=${MARCH_11}&to=${MARCH_11}&userId=${colleague.id}`,
  );
  expect(items).toMatchObject([{ workedMin: 120, flags: [] }]);
});

test('a resent series edit reaches the visit that has ended since', async ({
  company: { supervisor, agent, colleague, outsider },
  series,
  listCrews,
}) => {
  await supervisor.edit('assignments', series.id, {
    scope: 'following',
    on: MARCH_11,
    newId: randomUUID(),
    agentIds: [colleague.id, outsider.id],
    updatedAt: BEFORE_RESTORE,
  });

  expect(await listCrews()).toEqual([[agent.id], [colleague.id]]);
});

test('a handover dated before the backup leaves a visit that had ended by then', async ({
  company: { agent, colleague },
  handOver,
  listCrews,
}) => {
  await handOver(at('07:55'));

  expect(await listCrews()).toEqual([[agent.id], [colleague.id]]);
});

test('a handover that arrives over 7 days after the restore leaves ended visits', async ({
  server,
  company: { agent },
  handOver,
  listCrews,
}) => {
  server.clock.set(at('09:05', '2027-03-19'));

  await handOver(BEFORE_RESTORE);

  expect(await listCrews()).toEqual([[agent.id], [agent.id]]);
});
