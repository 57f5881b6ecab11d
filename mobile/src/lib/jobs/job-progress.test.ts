import { describeNextStep, getStageIndex, JOB_STAGES } from './job-progress';
import { buildJob } from '../../../../tests/support/factories/job';
import { buildUser } from '../../../../tests/support/factories/user';

describe('getStageIndex', () => {
  it.each([
    ['before an agent was assigned', 'Request', { agentId: null }],
    ['during the inspection', 'Inspect', {}],
    ['after a return', 'Inspect', { revision: 2, inspectionSummary: { revision: 1 } }],
    ['after the submit', 'Approve', { inspectionSummary: { revision: 1 } }],
    ['after the approval', 'Buy', { inspectionSummary: { revision: 1 }, maxPriceCents: 1_200_000 }],
  ])('puts a job that was cancelled %s at %s', (_time, expectedStage, overrides) => {
    expect(JOB_STAGES[getStageIndex(buildJob({ status: 'cancelled', ...overrides }))]).toBe(expectedStage);
  });

  it('puts a closed job past the last stage', () => {
    expect(getStageIndex(buildJob({ status: 'closed' }))).toBe(JOB_STAGES.length);
  });
});

describe('describeNextStep', () => {
  const customer = buildUser({ id: 'customer-1', role: 'customer' });

  it('says "Your turn" to the next actor', () => {
    expect(describeNextStep(buildJob(), buildUser()).title).toBe('Your turn');
  });

  it('names the next actor to everyone else', () => {
    expect(describeNextStep(buildJob(), customer).title).toBe('Next: Sam Rivera');
  });

  it('names the role while no person is chosen', () => {
    expect(describeNextStep(buildJob({ status: 'submitted' }), customer).title).toBe('Next: Local manager');
  });

  it('has no step for a final status', () => {
    expect(describeNextStep(buildJob({ status: 'lost' }), customer)).toBeNull();
  });
});
