/** The seed is fixed so that a failure reproduces on every machine. */
export const PROPERTY_PARAMETERS = { seed: 20_270_109, numRuns: 500 };
