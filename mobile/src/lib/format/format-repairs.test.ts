import { formatRepairTotal } from './format-repairs';

describe('formatRepairTotal', () => {
  it('shows the amount when every defect has an estimate', () => {
    expect(formatRepairTotal({ repairTotalCents: 37_000, unestimatedDefectCount: 0 }, 'EUR')).toBe('€370');
  });

  it('marks a total that omits a defect', () => {
    expect(formatRepairTotal({ repairTotalCents: 37_000, unestimatedDefectCount: 1 }, 'EUR')).toBe('€370+');
  });

  it('shows no amount when no defect has an estimate', () => {
    expect(formatRepairTotal({ repairTotalCents: 0, unestimatedDefectCount: 2 }, 'EUR')).toBe('No estimate');
  });
});
