const writesIn = ({ line, method, url, data, headers }) => {
  if (line === 'POST /batch') return JSON.parse(data).writes;
  const key = headers['Idempotency-Key'];
  return key
    ? [{ key, method: method.toUpperCase(), path: url, body: JSON.parse(data) }]
    : [];
};

const resultsIn = ({ status, data }) => {
  const body = JSON.parse(data || '{}');
  return body.results ?? [{ status, body }];
};

const judgesWrite = ({ status, body }) =>
  status < 500 &&
  !['unauthenticated', 'not_authorised'].includes(body?.error?.code);

/** Remembers, apart from the app and the database, what one device saved and was told. */
export const createWitness = () => {
  const witness = {
    savedKeys: new Set(),
    /** By key: the write, and every status that a server gave it. */
    verdicts: new Map(),
    serverErrors: [],

    overhear: (request, response) => {
      const writes = writesIn(request);
      const results = writes.length > 0 ? resultsIn(response) : [response];
      if (results.some(({ status }) => status === 500))
        witness.serverErrors.push(request.line);

      results.slice(0, writes.length).forEach((result, at) => {
        if (!judgesWrite(result)) return;
        const { key } = writes[at];
        if (!witness.verdicts.has(key))
          witness.verdicts.set(key, { write: writes[at], statuses: new Set() });
        witness.verdicts.get(key).statuses.add(result.status);
      });
    },
  };
  return witness;
};

/** Notes the writes that `device` has told its user are saved. */
export const recordSavedWrites = ({ witness, outbox }) =>
  outbox().waiting.forEach(({ key }) => witness.savedKeys.add(key));
