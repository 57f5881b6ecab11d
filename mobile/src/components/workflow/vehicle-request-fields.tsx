import type { ReactElement } from 'react';

import { useAccount } from '../../context/auth-context';
import { MoneyField } from '../common/forms/money-field';
import { TextField } from '../common/forms/text-field';
import { Flex, Row } from '../common/layout/row';
import { SectionTitle } from '../common/layout/section-title';
import { Card } from '../common/ui/card';

export const VEHICLE_REQUEST_LABELS = {
  make: 'Make',
  model: 'Model',
  yearFrom: 'Year from',
  yearTo: 'Year to',
  budgetCents: 'Budget',
  notes: 'Notes',
};

export const EMPTY_VEHICLE_REQUEST = {
  make: '',
  model: '',
  yearFrom: '',
  yearTo: '',
  budgetCents: '',
  notes: '',
};

export function VehicleRequestFields(): ReactElement {
  const { currency } = useAccount();
  const labels = VEHICLE_REQUEST_LABELS;

  return (
    <Card>
      <SectionTitle title="The car" />
      <Row align="flex-start">
        <Flex>
          <TextField
            name="make"
            label={labels.make}
            placeholder="e.g. Mazda"
            autoCapitalize="words"
            autoCorrect={false}
          />
        </Flex>
        <Flex>
          <TextField
            name="model"
            label={labels.model}
            placeholder="e.g. CX-5"
            autoCapitalize="words"
            autoCorrect={false}
          />
        </Flex>
      </Row>
      <Row align="flex-start">
        <Flex>
          <TextField name="yearFrom" label={labels.yearFrom} placeholder="Oldest" inputMode="numeric" />
        </Flex>
        <Flex>
          <TextField name="yearTo" label={labels.yearTo} placeholder="Newest" inputMode="numeric" />
        </Flex>
      </Row>
      <MoneyField
        name="budgetCents"
        label={labels.budgetCents}
        currency={currency}
        hint="The most that the car may cost."
      />
      <TextField
        name="notes"
        label={labels.notes}
        placeholder="Colour, gearbox, mileage, anything that matters"
        isOptional
        multiline
      />
    </Card>
  );
}
