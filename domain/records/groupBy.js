/** Returns a Map from each key to the `items`, in order, whose `getKeys(item)` lists it. */
export const groupBy = (items, getKeys) => {
  const groups = new Map();
  for (const item of items) {
    for (const key of getKeys(item)) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(item);
    }
  }
  return groups;
};
