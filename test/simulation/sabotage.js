const discardInserts = table => pool =>
  pool.query(`create rule discard as on insert to ${table} do instead nothing`);

/** Ways to take a safeguard out, from outside the product, to see the simulation notice. */
export const SABOTAGE = {
  idempotency: { database: discardInserts('idempotency_keys') },
  removals: { database: discardInserts('removals') },
  'clock-lock': {
    query: query =>
      query.name === 'lock clock'
        ? { ...query, text: query.text.replace(' for update', '') }
        : query,
  },
};
