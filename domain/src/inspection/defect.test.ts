import { defectFormSchema, estimateRepairs } from './defect';
import { buildDefect } from '../../../tests/support/factories/inspection';
import { getFieldErrors } from '../test-support/schema-errors';

function buildDefectForm(overrides) {
  return buildDefect({ estimatedCostCents: '', ...overrides });
}

describe('defectFormSchema', () => {
  it('names every missing mandatory field', () => {
    const form = buildDefectForm({
      location: null,
      type: null,
      severity: null,
      description: '',
      photoKeys: [],
    });

    expect(getFieldErrors(defectFormSchema, form)).toEqual({
      location: 'Choose where the defect is',
      type: 'Choose the type',
      severity: 'Choose the severity',
      description: 'Describe the defect in at least 5 characters',
      photoKeys: 'Take at least one photo',
    });
  });

  it('accepts a description of 5 characters', () => {
    expect(getFieldErrors(defectFormSchema, buildDefectForm({ description: 'Dents' }))).toEqual({});
  });

  it.each(['Dent', ' Dent  '])('rejects the description %p as too short', (description) => {
    expect(getFieldErrors(defectFormSchema, buildDefectForm({ description }))).toEqual({
      description: 'Describe the defect in at least 5 characters',
    });
  });

  it.each([
    ['', null],
    ['280,50', 28_050],
  ])('parses the optional repair cost %p as %p', (text, expectedCents) => {
    const form = buildDefectForm({ estimatedCostCents: text });

    expect(defectFormSchema.parse(form).estimatedCostCents).toBe(expectedCents);
  });
});

describe('estimateRepairs', () => {
  it('counts an estimate of zero as an estimate', () => {
    expect(estimateRepairs([buildDefect({ estimatedCostCents: 0 })]).unestimatedDefectCount).toBe(0);
  });

  it('sums the defects that have an estimate', () => {
    const defects = [28_000, null, 4_550].map((estimatedCostCents) => buildDefect({ estimatedCostCents }));

    expect(estimateRepairs(defects)).toEqual({ repairTotalCents: 32_550, unestimatedDefectCount: 1 });
  });
});
