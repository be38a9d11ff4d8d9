import fc from 'fast-check';

/** Checks a property on the same few hundred inputs in every run. */
export const assertProperty = (...property) =>
  fc.assert(fc.property(...property), { seed: 1923, numRuns: 300 });
