export const SEED = Number(process.env.FUZZ_SEED ?? 1);

/** Multiplies the length of every campaign. */
export const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 1);
