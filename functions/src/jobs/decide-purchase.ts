import { runJobAction } from './run-job-action';
import type { Handler } from '../api/handler';

export const decidePurchase: Handler<'decide'> = (request, context) => {
  if (request.outcome === 'rejected') {
    return runJobAction('rejectPurchase', request, context, () => ({
      fields: { rejectReason: request.reason },
      events: [{ type: 'rejected', note: request.reason }],
    }));
  }

  return runJobAction('approvePurchase', request, context, () => ({
    fields: { maxPriceCents: request.maxPriceCents },
    events: [{ type: 'approved', amountCents: request.maxPriceCents }],
  }));
};
