/** Returns a Map from each key to the `items`, in order, whose `getKeys(item)` lists it. */
export const groupBy = (items, getKeys) => {
  const groups = new Map();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
};
