/** Returns a function that numbers each repeat of a name. Names with one `getKey(name)` are repeats. */
export const createDeduplicator = getKey => {
  const usedKeys = new Set();
  return name => {
    let candidate = name;
    for (let number = 2; usedKeys.has(getKey(candidate)); number++) {
      candidate = `${name} (${number})`;
    }
    usedKeys.add(getKey(candidate));
    return candidate;
  };
};
