import fc from 'fast-check';

import { runSequence } from './model/run-sequence';
import { stepSequences } from './model/steps';

const SEED = Number(process.env.MODEL_SEED ?? 20270109);
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 1_000);
/** Leaves time to shrink a failing sequence. */
const TIMEOUT_MS = SEQUENCE_COUNT * 300;

jest.useFakeTimers();

it(
  'submits each queued inspection once or keeps it whole, in any sequence of actions and faults',
  async () => {
    const outcomes = [];
    const property = fc.asyncProperty(stepSequences, async (steps) => {
      outcomes.push(await runSequence(steps));
    });

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true });

    // The property would also hold for sequences that never reach either outcome.
    expect(outcomes.filter((outcome) => outcome.hasSubmission).length).toBeGreaterThan(SEQUENCE_COUNT / 3);
    expect(outcomes.filter((outcome) => outcome.hasBlockedDraft).length).toBeGreaterThan(SEQUENCE_COUNT / 20);
  },
  TIMEOUT_MS,
);
