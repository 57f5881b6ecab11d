import { describeJobEvent } from './job-event';
import { buildJob } from '../../../tests/support/factories/job';

function buildEvent(overrides) {
  return { note: null, amountCents: null, agentName: null, ...overrides };
}

describe('describeJobEvent', () => {
  it.each([
    [{ type: 'requested' }, 'Request created'],
    [{ type: 'scheduled' }, 'Inspection scheduled'],
    [{ type: 'assigned', agentName: 'Sam Rivera' }, 'Assigned to Sam Rivera'],
    [{ type: 'reassigned', agentName: 'Ada Kim' }, 'Reassigned to Ada Kim'],
    [{ type: 'reassigned' }, 'Assignment updated'],
    [{ type: 'inspectionStarted' }, 'Inspection started'],
    [{ type: 'inspectionSubmitted' }, 'Inspection submitted'],
    [{ type: 'vinOverridden' }, 'VIN check digit overridden'],
    [{ type: 'inspectionAccepted' }, 'Inspection accepted'],
    [{ type: 'inspectionReturned' }, 'Inspection returned'],
    [{ type: 'approved', amountCents: 1_200_000 }, 'Approved up to €12,000'],
    [{ type: 'rejected' }, 'Purchase rejected'],
    [{ type: 'overrun', amountCents: 50_000 }, '€500 over the maximum'],
    [{ type: 'lost' }, 'Car not bought'],
    [{ type: 'paid', amountCents: 1_250_050 }, 'Payment of €12,500.50 recorded'],
    [{ type: 'cancelled' }, 'Job cancelled'],
  ])('describes %j as %p', (fields, expectedHeadline) => {
    expect(describeJobEvent(buildEvent(fields), buildJob({ currency: 'EUR' }))).toBe(expectedHeadline);
  });

  it.each([
    ['auction', 'Won for €12,500'],
    ['dealer', 'Bought for €12,500'],
  ])('describes a purchase with sourceType %s as %p', (sourceType, expectedHeadline) => {
    const event = buildEvent({ type: 'purchased', amountCents: 1_250_000 });

    expect(describeJobEvent(event, buildJob({ sourceType }))).toBe(expectedHeadline);
  });

  it("formats amounts in the job's currency", () => {
    const event = buildEvent({ type: 'approved', amountCents: 1_200_000 });

    expect(describeJobEvent(event, buildJob({ currency: 'GBP' }))).toBe('Approved up to £12,000');
  });
});
