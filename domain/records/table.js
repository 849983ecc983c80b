const keyOf = (record, fields) => fields.map(name => record[name]).join('\n');

/** Records by id, with an index built for each set of fields that is asked for. */
export const createTable = (rows = new Map()) => {
  const indexes = new Map();
  let list;

  const addTo = ({ fields, groups }, record) => {
    const key = keyOf(record, fields);
    if (!groups.has(key)) groups.set(key, new Set());
    groups.get(key).add(record);
  };

  const all = () => (list ??= [...rows.values()].filter(Boolean));

  const indexOn = fields => {
    const name = fields.join();
    if (!indexes.has(name)) {
      const index = { fields, groups: new Map() };
      all().forEach(record => addTo(index, record));
      indexes.set(name, index);
    }
    return indexes.get(name);
  };

  return {
    rows,
    all,

    where: match => {
      const fields = Object.keys(match);
      return [...(indexOn(fields).groups.get(keyOf(match, fields)) ?? [])];
    },

    /** A null record marks the id as known to be absent. */
    set: (id, record) => {
      const before = rows.get(id);
      for (const index of indexes.values()) {
        if (before)
          index.groups.get(keyOf(before, index.fields)).delete(before);
        if (record) addTo(index, record);
      }
      rows.set(id, record);
      list = undefined;
    },
  };
};

/** One table per entity, made on first use. */
export const createTables = () => {
  const byEntity = new Map();
  const tableOf = entity => {
    if (!byEntity.has(entity)) byEntity.set(entity, createTable());
    return byEntity.get(entity);
  };
  return { byEntity, tableOf };
};
