import { getOverrunCents } from '@lotmark/domain';

import { runJobAction } from './run-job-action';
import type { EventInputs } from './save-job';
import { createRefusal } from '../api/create-refusal';
import type { Handler } from '../api/handler';

export const recordPurchase: Handler<'recordPurchase'> = (request, context) => {
  if (request.outcome === 'lost') {
    return runJobAction('recordLoss', request, context, () => ({
      fields: { lostNote: request.reason },
      events: [{ type: 'lost', note: request.reason }],
    }));
  }

  const { finalPriceCents, purchasedAt, isOverrunConfirmed } = request;
  return runJobAction('recordPurchase', request, context, (job) => {
    const overrunCents = getOverrunCents(job, finalPriceCents);
    if (overrunCents > 0 && !isOverrunConfirmed) {
      const message = `finalPriceCents ${finalPriceCents} exceeds maxPriceCents ${job.maxPriceCents} without isOverrunConfirmed`;
      throw createRefusal('overrunNotConfirmed', message);
    }

    const events: EventInputs = [{ type: 'purchased', amountCents: finalPriceCents }];
    if (overrunCents > 0) events.push({ type: 'overrun', amountCents: overrunCents });
    return { fields: { finalPriceCents, purchasedAt }, events };
  });
};
