import { requiresPaymentNote } from '@lotmark/domain';

import { runJobAction } from './run-job-action';
import { createRefusal } from '../api/create-refusal';
import type { Handler } from '../api/handler';

export const recordPayment: Handler<'recordPayment'> = (request, context) =>
  runJobAction('recordPayment', request, context, (job) => {
    const { paidAmountCents, paidAt, paymentRef } = request;
    const paymentNote = request.note || null;

    if (paymentNote === null && requiresPaymentNote(job, paidAmountCents)) {
      const message = `paidAmountCents ${paidAmountCents} differs from finalPriceCents ${job.finalPriceCents} without a note`;
      throw createRefusal('paymentNoteRequired', message);
    }
    return {
      fields: { paidAmountCents, paidAt, paymentRef, paymentNote },
      events: [{ type: 'paid', amountCents: paidAmountCents, note: paymentNote }],
    };
  });
