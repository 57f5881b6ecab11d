import { SOURCE_TYPE_LABELS, sourceTypeSchema, type scheduleFieldsSchema } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { z } from 'zod';

import { DateField } from '../common/forms/date-field';
import { TextField } from '../common/forms/text-field';
import { SectionTitle } from '../common/layout/section-title';
import { Card } from '../common/ui/card';
import { SegmentedControl } from '../common/ui/segmented-control';
import { BranchField } from '../users/branch-field';

type ScheduleInput = z.input<typeof scheduleFieldsSchema>;

export const SCHEDULE_LABELS = {
  sourceName: 'Source name',
  lotOrStock: 'Lot or stock number',
  location: 'Location',
  scheduledAt: 'Inspection date',
  branchId: 'Branch',
};

export const EMPTY_SCHEDULE: ScheduleInput = {
  sourceType: 'auction',
  sourceName: '',
  lotOrStock: '',
  location: '',
  scheduledAt: null,
  branchId: null,
};

const SOURCE_OPTIONS = sourceTypeSchema.options.map((value) => ({ value, label: SOURCE_TYPE_LABELS[value] }));

export function ScheduleFields(): ReactElement {
  const { field } = useController<ScheduleInput, 'sourceType'>({ name: 'sourceType' });

  return (
    <Card>
      <SectionTitle title="Where and when" />
      <SegmentedControl
        label="Source"
        options={SOURCE_OPTIONS}
        value={field.value}
        onChange={(value) => field.onChange(value)}
      />
      <TextField
        name="sourceName"
        label={SCHEDULE_LABELS.sourceName}
        placeholder={`The name of the ${field.value}`}
        autoCapitalize="words"
      />
      <TextField
        name="lotOrStock"
        label={SCHEDULE_LABELS.lotOrStock}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <TextField name="location" label={SCHEDULE_LABELS.location} placeholder="Address, hall or row" />
      <DateField name="scheduledAt" label={SCHEDULE_LABELS.scheduledAt} mode="datetime" />
      <BranchField />
    </Card>
  );
}
