import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { accepted } from '../support/client.js';
import { createCompany } from '../support/company.js';
import { test as base } from '../support/fixtures.js';
import { prepareLargeJob } from '../support/largeJob.js';
import { TODAY } from '../support/server.js';

// These jobs total about 7.3 MB of JSON, which exceeds the 6 MB limit of a response.
const JOB_COUNT = 120;

// Closing a month takes a transaction of its own, and must not run after writes that were left out.
const ISOLATED_WRITE = { method: 'POST', path: '/payroll-periods' };

const expectAbout6Megabytes = body => {
  const byteCount = Buffer.byteLength(JSON.stringify(body));
  expect(byteCount).toBeGreaterThan(5_900_000);
  expect(byteCount).toBeLessThan(6_100_000);
};

const listSortedIds = records => records.map(({ id }) => id).sort();

const test = base.extend({
  /** Sends the jobs as one batch that ends with `ISOLATED_WRITE`, and then those that it left out. */
  sent: [
    async ({ server }, provide) => {
      const company = await createCompany(server);
      const { agent } = company;
      const fields = await prepareLargeJob(company);
      const jobs = Array.from({ length: JOB_COUNT }, () => ({
        ...fields,
        id: randomUUID(),
      }));
      const jobWrites = jobs.map(body => ({
        method: 'POST',
        path: '/interventions',
        key: body.id,
        body,
      }));
      const sendBatch = writes => accepted(agent.post('/batch', { writes }));

      const { results } = await sendBatch([...jobWrites, ISOLATED_WRITE]);
      const { rows } = await server.pool.query('select id from interventions');
      await sendBatch(jobWrites.slice(results.length));
      await provide({ agent, jobs, results, storedAfterFirstBatch: rows });
    },
    { scope: 'file' },
  ],
});

test('a batch ends at about 6 MB of results', ({ sent }) => {
  expectAbout6Megabytes(sent.results);
});

test('a batch that ends early stores only the writes that have a result', ({
  sent: { jobs, results, storedAfterFirstBatch },
}) => {
  expect(listSortedIds(storedAfterFirstBatch)).toEqual(
    listSortedIds(jobs.slice(0, results.length)),
  );
});

test('a sync page ends at about 6 MB, and the next has the rest', async ({
  sent: { agent, jobs },
}) => {
  const first = await agent.read('/sync');
  const second = await agent.read(`/sync?cursor=${first.cursor}`);

  expectAbout6Megabytes(first);
  expect([first.more, second.more]).toEqual([true, false]);
  expect(
    listSortedIds([
      ...first.changes.interventions,
      ...second.changes.interventions,
    ]),
  ).toEqual(listSortedIds(jobs));
});

test('a filtered list ends at about 6 MB, and its next page has the rest', async ({
  sent: { agent, jobs },
}) => {
  const path = `/interventions?from=${TODAY}`;
  const first = await agent.read(path);
  const second = await agent.read(`${path}&updatedSince=${first.updatedSince}`);

  expectAbout6Megabytes(first);
  expect(listSortedIds([...first.items, ...second.items])).toEqual(
    listSortedIds(jobs),
  );
});
