import { serverCaller } from '../records/store.js';

/** Calls `work(caller)` for each active organisation; one failure stops no other. */
export const forEachOrganization = async ({ pool }, work) => {
  const { rows } = await pool.query(
    'select id, time_zone as "timeZone" from organizations where active',
  );
  const failures = [];
  for (const organization of rows) {
    await work(serverCaller(organization)).catch(error => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
};
