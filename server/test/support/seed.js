import fc from "fast-check";

/** `TEST_SEED` tries other faults and other input. */
export const SEED = Number(process.env.TEST_SEED ?? 1);

export const draw = (arbitrary, numRuns) =>
  fc.sample(arbitrary, { seed: SEED, numRuns, unbiased: true });
