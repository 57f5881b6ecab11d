import { formatCount, formatMoney, type RepairEstimate } from '@lotmark/domain';

/** Never presents a partial total as the whole cost: "€370", "€370+" or "No estimate". */
export function formatRepairTotal(
  { repairTotalCents, unestimatedDefectCount }: RepairEstimate,
  currency: string,
): string {
  const total = formatMoney(repairTotalCents, currency);
  if (unestimatedDefectCount === 0) return total;
  return repairTotalCents === 0 ? 'No estimate' : `${total}+`;
}

export function formatMissingEstimates({ unestimatedDefectCount }: RepairEstimate): string | null {
  return unestimatedDefectCount === 0
    ? null
    : `${formatCount(unestimatedDefectCount, 'defect')} without an estimate`;
}
