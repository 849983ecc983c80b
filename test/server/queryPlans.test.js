import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/fixtures.js';

// Foreign key checks and commands cache this plan while the table is still empty.
test.for([
  ['users', 'id'],
  ['assignments', 'id'],
  ['assignments', 'series_id'],
  ['interventions', 'id'],
  ['work_times', 'intervention_id'],
  ['work_times', 'user_id'],
  ['reports', 'id'],
  ['notifications', 'id'],
])(
  'a lookup in %s by %s uses that column’s index before the table is analysed',
  async ([table, column], { server }) => {
    const { rows } = await server.pool.query(
      `explain (format json) select * from ${table} where org_id = $1 and ${column} = $2`,
      [randomUUID(), randomUUID()],
    );
    const [{ Plan: plan }] = rows[0]['QUERY PLAN'];

    expect(plan['Index Cond']).toContain(`(${column} = `);
  },
);
