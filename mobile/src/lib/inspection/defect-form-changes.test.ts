import { hasDefectFormChanges } from './defect-form-changes';
import { buildDraft } from '../../../../tests/support/factories/draft';
import { buildDefect, buildInspection } from '../../../../tests/support/factories/inspection';
import { createDefectForm } from '../drafts/draft-defects';

const savedDefect = buildDefect();

it.each([
  ['a new form with only its prefilled location', false, { id: 'new', location: 'bonnet' }],
  ['a new form with text', true, { id: 'new', description: 'De' }],
  ['the untouched form of a saved defect', false, savedDefect],
  ['a saved defect with another location', true, { ...savedDefect, location: 'roof' }],
])('hasDefectFormChanges for %s is %s', (_form, expected, formDefect) => {
  const inspection = buildInspection({ defects: [savedDefect] });

  expect(hasDefectFormChanges(buildDraft({ inspection, defectForm: createDefectForm(formDefect) }))).toBe(
    expected,
  );
});
