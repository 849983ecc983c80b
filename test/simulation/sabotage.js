const discardInserts = table => pool =>
  pool.query(`create rule discard as on insert to ${table} do instead nothing`);

/**
 * Returns `editRequest(request, person)`, which dates each tap no earlier than
 * that person's previous one to arrive, so that taps count in arrival order.
 */
const createArrivalOrderEditor = () => {
  const latestTimes = new Map();
  const timesByTap = new Map();

  return (request, person) => {
    if (typeof request.data !== 'string') return;
    const data = JSON.parse(request.data);
    const bodies = data.writes?.map(({ body }) => body) ?? [data];
    for (const tap of bodies.filter(body => body.deviceId)) {
      const tapId = `${tap.deviceId} ${tap.sequence}`;
      if (!timesByTap.has(tapId)) {
        const latestTime = latestTimes.get(person.id) ?? '';
        const time = latestTime > tap.updatedAt ? latestTime : tap.updatedAt;
        timesByTap.set(tapId, time);
        latestTimes.set(person.id, time);
      }
      tap.updatedAt = timesByTap.get(tapId);
    }
    request.data = JSON.stringify(data);
  };
};

const deleteJournal = ({ disk: { values } }) =>
  [...values.keys()]
    .filter(key => key.startsWith('journal'))
    .forEach(key => values.delete(key));

/** Ways to take a safeguard out, from outside the product, to see the simulation notice. */
export const SABOTAGE = {
  idempotency: { database: discardInserts('idempotency_keys') },
  removals: { database: discardInserts('removals') },
  'tap-order': { createRequestEditor: createArrivalOrderEditor },
  resending: { afterRestore: deleteJournal },
  'clock-lock': {
    query: query =>
      query.name === 'lock clock'
        ? { ...query, text: query.text.replace(' for update', '') }
        : query,
  },
};
