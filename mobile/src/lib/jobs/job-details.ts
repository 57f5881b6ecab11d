import {
  formatMoney,
  getJobTitle,
  getPurchaseResultLabel,
  SOURCE_TYPE_LABELS,
  type Job,
} from '@lotmark/domain';

import type { Detail } from '../format/detail';
import { formatDate, formatDayAndTime } from '../format/format-date';
import { formatYearRange } from '../format/format-job';
import { formatRepairTotal } from '../format/format-repairs';

export function listRequestDetails(job: Job): Detail[] {
  return [
    { label: 'Make and model', value: getJobTitle(job) },
    { label: 'Year', value: formatYearRange(job) },
    { label: job.sourceType ? SOURCE_TYPE_LABELS[job.sourceType] : 'Source', value: job.sourceName },
    { label: job.sourceType === 'dealer' ? 'Stock number' : 'Lot number', value: job.lotOrStock },
    { label: 'Location', value: job.location },
    { label: 'Inspection', value: job.scheduledAt && formatDayAndTime(job.scheduledAt) },
    { label: 'Branch', value: job.branchName },
  ];
}

export function listPurchaseDetails(job: Job): Detail[] {
  return [
    { label: `${getPurchaseResultLabel(job)} on`, value: job.purchasedAt && formatDate(job.purchasedAt) },
    {
      label: 'Amount paid',
      value: job.paidAmountCents === null ? null : formatMoney(job.paidAmountCents, job.currency),
    },
    { label: 'Paid on', value: job.paidAt && formatDate(job.paidAt) },
    { label: 'Reference', value: job.paymentRef },
  ];
}

/** The repairs and the maximum show as a dash until they are known. */
export function listPrices(job: Job): { label: string; value: string }[] {
  const { currency, inspectionSummary, maxPriceCents, finalPriceCents } = job;
  const prices = [
    { label: 'Budget', value: formatMoney(job.budgetCents, currency) },
    { label: 'Repairs', value: inspectionSummary ? formatRepairTotal(inspectionSummary, currency) : '–' },
    { label: 'Maximum', value: maxPriceCents === null ? '–' : formatMoney(maxPriceCents, currency) },
  ];
  if (finalPriceCents !== null)
    prices.push({ label: 'Final price', value: formatMoney(finalPriceCents, currency) });
  return prices;
}
