import {
  DEFECT_LOCATION_LABELS,
  DEFECT_LOCATIONS,
  DEFECT_TYPE_LABELS,
  DEFECT_TYPES,
  SEVERITIES,
  SEVERITY_LABELS,
  type Severity,
} from '@lotmark/domain';
import type { ReactElement } from 'react';

import { DefectPhotosField } from './defect-photos-field';
import { useDraft } from '../../../context/draft-scope';
import { ChoiceField } from '../../common/forms/choice-field';
import { MoneyField } from '../../common/forms/money-field';
import { SelectField } from '../../common/forms/select-field';
import { TextField } from '../../common/forms/text-field';

export const DEFECT_FIELD_LABELS = {
  location: 'Location',
  type: 'Type',
  severity: 'Severity',
  description: 'Description',
  photoKeys: 'Photos',
  estimatedCostCents: 'Repair cost',
};

const SEVERITY_DETAILS: Record<Severity, string> = {
  minor: 'Cosmetic',
  moderate: 'Needs repair',
  major: 'Unsafe, costly',
};

const LOCATION_OPTIONS = DEFECT_LOCATIONS.map((value) => ({ value, label: DEFECT_LOCATION_LABELS[value] }));
const TYPE_OPTIONS = DEFECT_TYPES.map((value) => ({ value, label: DEFECT_TYPE_LABELS[value] }));
const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({
  value,
  label: SEVERITY_LABELS[value],
  detail: SEVERITY_DETAILS[value],
}));

export function DefectFields(): ReactElement {
  const currency = useDraft((draft) => draft.job.currency);

  return (
    <>
      <SelectField
        name="location"
        label={DEFECT_FIELD_LABELS.location}
        placeholder="Select a panel"
        options={LOCATION_OPTIONS}
      />
      <ChoiceField name="type" label={DEFECT_FIELD_LABELS.type} options={TYPE_OPTIONS} />
      <ChoiceField name="severity" label={DEFECT_FIELD_LABELS.severity} options={SEVERITY_OPTIONS} />
      <TextField
        name="description"
        label={DEFECT_FIELD_LABELS.description}
        placeholder="Size, depth, exact spot"
        multiline
      />
      <DefectPhotosField name="photoKeys" label={DEFECT_FIELD_LABELS.photoKeys} />
      <MoneyField
        name="estimatedCostCents"
        label={DEFECT_FIELD_LABELS.estimatedCostCents}
        currency={currency}
        isOptional
      />
    </>
  );
}
