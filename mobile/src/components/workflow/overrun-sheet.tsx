import { formatMoney, getOverrunCents, type Job } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../common/feedback/confirmation-sheet';

interface OverrunSheetProps {
  job: Job;
  finalPriceCents: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export function OverrunSheet({ job, finalPriceCents, onConfirm, onCancel }: OverrunSheetProps): ReactElement {
  const overrunCents = getOverrunCents(job, finalPriceCents);
  const maxPrice = formatMoney(finalPriceCents - overrunCents, job.currency);
  const finalPrice = formatMoney(finalPriceCents, job.currency);

  return (
    <ConfirmationSheet
      icon="trending-up"
      tone="warning"
      title={`${formatMoney(overrunCents, job.currency)} over the maximum`}
      message={`The approved maximum is ${maxPrice}. If you record ${finalPrice}, the overrun goes on the job's timeline.`}
      confirmLabel={`Record ${finalPrice}`}
      cancelLabel="Change the price"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
