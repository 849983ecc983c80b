const writesIn = ({ line, method, url, data, headers }) => {
  if (line === 'POST /batch') return JSON.parse(data).writes;
  if (line === 'POST /deliveries') {
    return JSON.parse(data).writes.map(write => ({
      ...write,
      isProvisional: true,
    }));
  }
  const { 'Idempotency-Key': key, 'Tidyround-Command': command } = headers;
  if (!key) return [];
  return [
    {
      key,
      command,
      method: method.toUpperCase(),
      path: url,
      body: JSON.parse(data),
    },
  ];
};

const resultsIn = response => {
  const body = JSON.parse(response.data || '{}');
  const statuses = body.statuses?.filter(Boolean).map(status => ({ status }));
  return statuses ?? body.results ?? [{ status: response.status, body }];
};

const judgesWrite = ({ status, body }) =>
  status < 500 &&
  !['unauthenticated', 'not_authorised'].includes(body?.error?.code);

/** Remembers, apart from the app and the database, what one device saved and was told. */
export const createWitness = () => {
  const witness = {
    /** By key, in the order of their saves. */
    savedWrites: new Map(),
    /** By key: the write, and every status that a server stored for it. */
    verdicts: new Map(),
    /** The keys of refusals that the database lacks: provisional ones, and undone ones. */
    unstoredRefusals: new Set(),
    /** By key: the accepted writes that a restore undid. */
    undoneWrites: new Map(),
    serverErrors: [],

    overhear: (request, response) => {
      const writes = writesIn(request);
      const results = writes.length > 0 ? resultsIn(response) : [response];
      if (results.some(({ status }) => status === 500))
        witness.serverErrors.push(request.line);

      results.slice(0, writes.length).forEach((result, index) => {
        if (!judgesWrite(result)) return;
        const { isProvisional, ...write } = writes[index];
        const { key } = write;
        if (isProvisional && result.status >= 300) {
          witness.unstoredRefusals.add(key);
          return;
        }
        if (!witness.verdicts.has(key))
          witness.verdicts.set(key, { write, statuses: new Set() });
        witness.verdicts.get(key).statuses.add(result.status);
      });
    },

    /** `storedKeys` are the idempotency keys in a restored database. */
    forgetUndoneVerdicts: storedKeys => {
      for (const [key, { write, statuses }] of witness.verdicts) {
        if (storedKeys.has(key) || statuses.size > 1) continue;
        witness.verdicts.delete(key);
        if ([...statuses][0] < 300) witness.undoneWrites.set(key, write);
        else witness.unstoredRefusals.add(key);
      }
    },
  };
  return witness;
};

/** Notes the writes that `device` has told its user are saved. */
export const recordSavedWrites = ({ witness, outbox }) =>
  outbox().waiting.forEach(write => witness.savedWrites.set(write.key, write));
