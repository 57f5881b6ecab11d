import type { Draft } from '../drafts/draft';
import { createDefectForm } from '../drafts/draft-defects';

/** True if the defect form holds input that its saved defect lacks. A prefilled location does not count. */
export function hasDefectFormChanges({ defectForm, inspection }: Draft): boolean {
  if (!defectForm) return false;

  const { defectId, values } = defectForm;
  const savedDefect = inspection.defects.find((defect) => defect.id === defectId);
  const pristineForm = createDefectForm(
    savedDefect ?? { id: defectId, location: values.location ?? undefined },
  );
  return JSON.stringify(values) !== JSON.stringify(pristineForm.values);
}
