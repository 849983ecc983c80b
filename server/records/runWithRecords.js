/** The longest chain of dependent lookups that one rule may make. */
export const MAX_ROUNDS = 25;

const runRound = async (cache, rule) => {
  const pendingLookups = [];
  let isRunning = true;

  const getTable = (entity, fields) => {
    if (!isRunning) {
      throw new Error(`${entity} was read after runWithRecords returned`);
    }
    return cache.getTable(entity, fields);
  };
  const requireLookup = lookup => {
    if (!cache.isLoaded(lookup)) pendingLookups.push(lookup);
  };
  const records = {
    get: (entity, id) => {
      const record = getTable(entity).rows.get(id);
      if (id && !record) requireLookup({ entity, match: { id } });
      return record;
    },
    where: (entity, match, neededFields) => {
      const fields = neededFields && [
        'id',
        ...Object.keys(match),
        ...neededFields,
      ];
      requireLookup({ entity, match, fields });
      return getTable(entity, fields).where(match);
    },
    all: entity => records.where(entity, {}),
  };

  try {
    return { pendingLookups, result: await rule(records) };
  } catch (error) {
    return { pendingLookups, error };
  } finally {
    isRunning = false;
  }
};

/**
 * Runs a domain rule, which devices also run, against the database.
 *
 * `rule(records)` reads from `cache`. If it asks for records that are not loaded,
 * that round only served to find them: they are fetched together, and `rule`
 * runs again. The caller gets the result or the exception of the first round
 * that had all its records. `rule` must therefore have no side effects.
 */
export const runWithRecords = async (cache, rule, maxRounds = MAX_ROUNDS) => {
  for (let roundCount = 1; ; roundCount++) {
    const { pendingLookups, result, error } = await runRound(cache, rule);
    if (pendingLookups.length === 0) {
      if (error) throw error;
      return result;
    }
    if (roundCount >= maxRounds) {
      const [{ entity }] = pendingLookups;
      throw new Error(
        `The rule still looks up ${entity} after maxRounds=${maxRounds}`,
        { cause: error },
      );
    }
    await cache.load(pendingLookups);
  }
};
