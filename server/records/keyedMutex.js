/** Runs work one piece at a time per key, in the order in which it was asked. */
export const createKeyedMutex = () => {
  const lastByKey = new Map();

  return (key, work) => {
    const result = (lastByKey.get(key) ?? Promise.resolve()).then(work);
    const forget = () => {
      if (lastByKey.get(key) === last) lastByKey.delete(key);
    };
    const last = result.then(forget, forget);
    lastByKey.set(key, last);
    return result;
  };
};
