/** The last of `contracts` to start on or before `date`, or undefined. */
export const findLatestStarted = (contracts, date) => {
  let latest;
  for (const contract of contracts) {
    const isLater = !latest || contract.from > latest.from;
    if (contract.from <= date && isLater) latest = contract;
  }
  return latest;
};

/** The effects that save `contract`, in place of any of `siblings` that starts on the same day. */
export const buildContractEffects = (entity, contract, siblings) => ({
  save: { [entity]: [contract] },
  remove: {
    [entity]: siblings
      .filter(({ id, from }) => from === contract.from && id !== contract.id)
      .map(({ id }) => id),
  },
});
