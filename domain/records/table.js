// Most indexes have one field, and that case allocates no array per record.
const getIndexKey = (record, fields) =>
  fields.length === 1
    ? String(record[fields[0]] ?? '')
    : fields.map(name => record[name]).join('\n');

const addToIndex = ({ fields, groups }, record) => {
  const key = getIndexKey(record, fields);
  if (!groups.has(key)) groups.set(key, new Map());
  groups.get(key).set(record.id, record);
};

/** Either record may be absent. One whose key is unchanged keeps its position. */
const replaceInIndex = (index, previous, next) => {
  const previousKey = previous && getIndexKey(previous, index.fields);
  const nextKey = next && getIndexKey(next, index.fields);
  if (previous && previousKey !== nextKey) {
    index.groups.get(previousKey).delete(previous.id);
  }
  if (next) addToIndex(index, next);
};

/** Returns a copy of `index` that shares every group but those of `records`. */
const forkIndex = (index, records) => {
  const groups = new Map(index.groups);
  const keys = records.map(record => getIndexKey(record, index.fields));
  new Set(keys).forEach(key => groups.set(key, new Map(groups.get(key))));
  return { fields: index.fields, groups };
};

/** Records by id, with a lazily built index for each set of fields that is queried. */
export const createTable = (rows = new Map(), indexes = new Map()) => {
  let list;

  const all = () => (list ??= [...rows.values()].filter(Boolean));

  const getIndex = fields => {
    const name = fields.join();
    if (!indexes.has(name)) {
      const index = { fields, groups: new Map() };
      all().forEach(record => addToIndex(index, record));
      indexes.set(name, index);
    }
    return indexes.get(name);
  };

  return {
    rows,
    all,

    /** A null in `match` selects the records with no value. An undefined selects none. */
    where: match => {
      if (Object.values(match).includes(undefined)) return [];
      const fields = Object.keys(match);
      const group = getIndex(fields).groups.get(getIndexKey(match, fields));
      return group ? [...group.values()] : [];
    },

    /** A null record marks the id as known to be absent. */
    set: (id, record) => {
      indexes.forEach(index => replaceInIndex(index, rows.get(id), record));
      rows.set(id, record);
      list = undefined;
    },

    /**
     * Returns the table of `nextRows`, which differ from `rows` only at
     * `changedIds`, without rebuilding the indexes or modifying this table.
     */
    fork: (nextRows, changedIds) => {
      const changedRecords = changedIds
        .flatMap(id => [rows.get(id), nextRows.get(id)])
        .filter(Boolean);
      const nextIndexes = new Map();
      indexes.forEach((index, name) => {
        const nextIndex = forkIndex(index, changedRecords);
        changedIds.forEach(id =>
          replaceInIndex(nextIndex, rows.get(id), nextRows.get(id)),
        );
        nextIndexes.set(name, nextIndex);
      });
      return createTable(nextRows, nextIndexes);
    },
  };
};

/** One table per entity, made on first use. */
export const createTables = () => {
  const tablesByEntity = new Map();
  const getTable = entity => {
    if (!tablesByEntity.has(entity)) tablesByEntity.set(entity, createTable());
    return tablesByEntity.get(entity);
  };
  return { tablesByEntity, getTable };
};
