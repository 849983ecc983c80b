import { entities } from '@tidyround/domain/commands/registry';
import { ROLES } from '@tidyround/domain/people/roles';
import { expect } from 'vitest';
import {
  readTransaction,
  writeTransaction,
} from '../../../server/db/transaction.js';
import { createRecord, createTenant } from './factories.js';
import { test as base } from './fixtures.js';

const INSUFFICIENT_PRIVILEGE = '42501';
const INTEGRITY_VIOLATION_CLASS = '23';

const OWNER_ONLY_TABLES = [
  'account_events',
  'accounts',
  'erasure_digests',
  'files_to_erase',
  'list_reads',
  'migrations',
  'sign_in_codes',
  'sign_ins',
  'throttle',
  'tokens',
];

const ALL = ROLES;
const LEADS = ['supervisor', 'manager'];
const MANAGER = ['manager'];
const NONE = [];

/** The roles that may insert, update and delete an agent's rows, in that order. */
const WRITERS_BY_TABLE = {
  organizations: [MANAGER, MANAGER, NONE],
  users: [MANAGER, ['agent', 'manager'], NONE],
  teams: [MANAGER, MANAGER, NONE],
  sites: [MANAGER, MANAGER, NONE],
  sectors: [MANAGER, MANAGER, NONE],
  catalogue_items: [MANAGER, MANAGER, NONE],
  checklist_templates: [MANAGER, MANAGER, MANAGER],
  site_inspections: [LEADS, LEADS, NONE],
  site_instructions: [LEADS, ALL, NONE],
  instruction_reads: [['agent'], ['agent'], NONE],
  announcements: [LEADS, ALL, NONE],
  announcement_reads: [['agent'], LEADS, NONE],
  assignments: [LEADS, LEADS, NONE],
  closures: [MANAGER, NONE, MANAGER],
  holidays: [MANAGER, MANAGER, MANAGER],
  handovers: [LEADS, NONE, NONE],
  unavailabilities: [LEADS, NONE, LEADS],
  cover_requests: [LEADS, ['agent'], NONE],
  interventions: [ALL, ALL, NONE],
  payroll_periods: [MANAGER, MANAGER, NONE],
  payroll_approvals: [LEADS, NONE, LEADS],
  work_contracts: [MANAGER, MANAGER, MANAGER],
  site_codes: [MANAGER, ALL, NONE],
  site_contracts: [MANAGER, MANAGER, MANAGER],
  work_times: [ALL, ALL, NONE],
  reports: [ALL, ALL, NONE],
  photos: [ALL, ALL, ALL],
  quality_checks: [LEADS, LEADS, NONE],
  appointments: [LEADS, ALL, NONE],
  orders: [ALL, MANAGER, ['agent']],
  requests: [ALL, ALL, ['agent']],
  deletion_requests: [['agent', 'manager'], MANAGER, NONE],
  notifications: [ALL, ALL, ALL],
  preferences: [ALL, ['agent'], MANAGER],
};

const TENANT_TABLES = [
  ...Object.keys(WRITERS_BY_TABLE),
  ...['payroll_changes', 'payroll_lines', 'payroll_snapshots'],
  ...['clocks', 'idempotency_keys', 'logos', 'no_start_alerts', 'removals'],
  ...['erased_names', 'import_mappings'],
];

/** A tenant with a row in every table. `ids` holds the agent's record by table. */
const createPopulatedTenant = async server => {
  const tenant = await createTenant(server);
  const subject = { ...tenant, user: tenant.agent };
  const ids = {};
  for (const { name } of entities) {
    const table = server.context.tables.get(name).name;
    ids[table] = (await createRecord(name, subject)).id;
  }
  // The factory's work time has a correction, which only a lead may insert.
  ids.work_times = `${ids.interventions}_${tenant.agent.id}`;

  const order = await createRecord('orders', subject);
  await tenant.agent.send('DELETE', `/orders/${order.id}`, undefined, {
    'Idempotency-Key': order.id,
  });
  await server.pool.query(
    `insert into no_start_alerts values ($1, 'visit', current_date, $2)`,
    [tenant.orgId, tenant.agent.id],
  );
  await server.pool.query(
    `with line as (
       insert into payroll_lines values ($1, $2, $3, '', null, '{}', '[]', '[]', '[]'))
     insert into payroll_changes values ($1, $2, $3, $2)`,
    [tenant.orgId, '2001-01', tenant.manager.id],
  );
  await server.pool.query(`insert into logos values ($1, '')`, [tenant.orgId]);
  await server.pool.query(
    `with name as (insert into erased_names values ($1, ''))
     insert into import_mappings values ($1, 'people', '', '{}')`,
    [tenant.orgId],
  );
  return { ...tenant, ids };
};

const test = base.extend({
  tenantFactory: [
    ({}, provide) => provide(createPopulatedTenant),
    { scope: 'file' },
  ],
});

/** Whether `sql` gets past the grants, policies and triggers. It is rolled back. */
const isPermitted = (server, user, sql, values) =>
  writeTransaction(server.pool, [user], async db => {
    await db.query('savepoint probe');
    const { rowCount } = await db.query(sql, values);
    await db.query('rollback to probe');
    return rowCount > 0;
  }).catch(error => {
    if (error.code === INSUFFICIENT_PRIVILEGE) return false;
    // PostgreSQL checks constraints after policies.
    if (error.code.startsWith(INTEGRITY_VIOLATION_CLASS)) return true;
    throw error;
  });

const selectNames = async (server, sql) =>
  (await server.pool.query(sql)).rows.map(({ name }) => name).sort();

const RELATIONS_SQL = `
  select relname as name from pg_class
  where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p', 'v', 'm')`;

const HAS_POLICY = `(relrowsecurity and oid in (select polrelid from pg_policy))`;

test('every table has a policy, except those that only the owner uses', async ({
  server,
}) => {
  expect(
    await selectNames(server, `${RELATIONS_SQL} and not ${HAS_POLICY}`),
  ).toEqual(OWNER_ONLY_TABLES);
  expect(
    await selectNames(server, `${RELATIONS_SQL} and ${HAS_POLICY}`),
  ).toEqual(TENANT_TABLES.toSorted());
});

test('the request role has no privilege on a table without a policy', async ({
  server,
}) => {
  const sql = `${RELATIONS_SQL} and not ${HAS_POLICY}
    and has_table_privilege('tidyround_request', oid, 'select, insert, update, delete, truncate')`;
  expect(await selectNames(server, sql)).toEqual([]);
});

test('every foreign key between records includes org_id', async ({
  server,
}) => {
  const sql = `select conname as name from pg_constraint
    where contype = 'f' and pg_get_constraintdef(oid) not like 'FOREIGN KEY (org_id%'`;
  expect(await selectNames(server, sql)).toEqual(['tokens_sign_in_id_fkey']);
});

test.for(TENANT_TABLES)(
  'a manager can neither read nor write another organisation’s %s',
  async (table, { server, tenant, foreignTenant: { orgId } }) => {
    const { rows } = await server.pool.query(
      `select to_jsonb(t) as row from ${table} t where org_id = $1`,
      [orgId],
    );
    for (const [sql, value] of [
      [`select from ${table} where org_id = $1`, orgId],
      [`delete from ${table} where org_id = $1`, orgId],
      [`update ${table} set org_id = org_id where org_id = $1`, orgId],
      [`update ${table} set org_id = $1`, orgId],
      [
        `insert into ${table} select * from jsonb_populate_record(null::${table}, $1)`,
        rows[0].row,
      ],
    ]) {
      expect(await isPermitted(server, tenant.manager, sql, [value]), sql).toBe(
        false,
      );
    }
  },
);

test.for(Object.entries(WRITERS_BY_TABLE))(
  'only the listed roles write %s',
  async ([table, expected], { server, tenant }) => {
    const listPermittedRoles = async sql => {
      const results = await Promise.all(
        ROLES.map(role =>
          isPermitted(server, tenant[role], sql, [tenant.ids[table]]),
        ),
      );
      return ROLES.filter((role, index) => results[index]);
    };
    expect([
      await listPermittedRoles(
        `insert into ${table} select * from ${table} where id = $1`,
      ),
      await listPermittedRoles(
        `update ${table} set stamp = stamp + 1 where id = $1`,
      ),
      await listPermittedRoles(`delete from ${table} where id = $1`),
    ]).toEqual(expected);
  },
);

/** SQL that inserts a copy of the row `$1`, with one column changed. */
const buildCopySql = (table, column, value) => `
  insert into ${table}
  select copy.* from ${table} t, jsonb_populate_record(t, jsonb_build_object('${column}', ${value})) copy
  where t.id = $1`;

test.for([
  ['agent', 'users', `role = 'manager'`],
  ['agent', 'users', 'team_id = null'],
  ['agent', 'work_times', `corrections = '[{}]'`],
  ['agent', 'work_times', `review = '{}'`],
  ['agent', 'appointments', `status = 'cancelled'`],
  ['agent', 'requests', `outcome = 'accepted'`],
  ['agent', 'reports', 'shared_with_client = true'],
  ['agent', 'requests', 'shared_with_client = true'],
  ['agent', 'interventions', 'shared_with_client = true'],
  ['agent', 'site_instructions', `text = ''`],
  ['agent', 'site_instructions', `translations = '[]'`],
  ['agent', 'announcements', `text = ''`],
  ['colleague', 'reports', `title = 'Forged'`],
  ['manager', 'reports', `body = 'Forged'`],
])(
  'the %s cannot update %s with %s',
  async ([userName, table, change], { server, tenant }) => {
    const sql = `update ${table} set ${change} where id = $1`;
    expect(
      await isPermitted(server, tenant[userName], sql, [tenant.ids[table]]),
    ).toBe(false);
  },
);

test.for([
  ['agent', 'work_times', 'corrections', `'[{}]'::jsonb`],
  ['agent', 'work_times', 'review', `'{}'::jsonb`],
  ['agent', 'requests', 'status', `'resolved'`],
  ['agent', 'reports', 'shared_with_client', 'true'],
  ['agent', 'requests', 'shared_with_client', 'true'],
  ['agent', 'interventions', 'shared_with_client', 'true'],
  ['agent', 'deletion_requests', 'status', `'done'`],
  ['supervisor', 'orders', 'status', `'approved'`],
  ['supervisor', 'quality_checks', 'inspector_id', 't.agent_id'],
])(
  'the %s cannot insert %s whose %s is %s',
  async ([role, table, column, value], { server, tenant }) => {
    const sql = buildCopySql(table, column, value);
    expect(
      await isPermitted(server, tenant[role], sql, [tenant.ids[table]]),
    ).toBe(false);
  },
);

test.for(['agent', 'supervisor'])(
  'the %s cannot select a site’s terms, even while writing',
  async (role, { server, tenant }) => {
    const sql = 'select from site_contracts';
    expect(await isPermitted(server, tenant[role], sql)).toBe(false);
  },
);

test('the agent cannot rewrite a report and leave it shared', async ({
  server,
  tenant,
}) => {
  const { agent, manager } = tenant;
  const { id } = await agent.create('reports', { title: 'Leak' });
  await manager.edit('reports', id, { sharedWithClient: true });
  const sql = `update reports set title = 'Rewritten' where id = $1`;
  expect(await isPermitted(server, agent, sql, [id])).toBe(false);
});

test('an unfiltered query gives an agent only shared rows and their own', async ({
  server,
  tenant,
}) => {
  const { colleague, ids } = tenant;
  const readableTables = [];
  await readTransaction(
    server.pool,
    { actor: colleague, reach: [colleague.id] },
    async db => {
      for (const [table, id] of Object.entries(ids)) {
        const { rows } = await db.query(`select id from ${table}`);
        if (rows.some(row => row.id === id)) readableTables.push(table);
      }
    },
  );

  expect(readableTables.sort()).toEqual([
    'catalogue_items',
    'checklist_templates',
    'closures',
    'holidays',
    'organizations',
    'sectors',
    'sites',
    'teams',
    'users',
  ]);
});
