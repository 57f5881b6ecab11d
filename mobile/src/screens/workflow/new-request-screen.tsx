import { customerRequestFormSchema, organizerRequestFormSchema } from '@lotmark/domain';
import type { ReactElement } from 'react';
import type { z } from 'zod';

import { Banner } from '../../components/common/feedback/banner';
import { FormScreen } from '../../components/common/forms/form-screen';
import { Card } from '../../components/common/ui/card';
import { CustomerField } from '../../components/users/customer-field';
import { EMPTY_SCHEDULE, SCHEDULE_LABELS, ScheduleFields } from '../../components/workflow/schedule-fields';
import {
  EMPTY_VEHICLE_REQUEST,
  VEHICLE_REQUEST_LABELS,
  VehicleRequestFields,
} from '../../components/workflow/vehicle-request-fields';
import { useCurrentUser } from '../../context/auth-context';
import { useZodForm } from '../../hooks/common/use-zod-form';
import { useCreateJob } from '../../hooks/jobs/use-create-job';

export function NewRequestScreen(): ReactElement {
  return useCurrentUser().role === 'organizer' ? <OrganizerRequestForm /> : <CustomerRequestForm />;
}

function CustomerRequestForm(): ReactElement {
  const form = useZodForm(customerRequestFormSchema, EMPTY_VEHICLE_REQUEST);
  const creation = useCreateJob();

  return (
    <FormScreen
      title="New request"
      form={form}
      fieldLabels={VEHICLE_REQUEST_LABELS}
      action={{ ...creation, send: (values) => creation.send({ ...values, schedule: null }) }}
      submitLabel="Send request"
      onFinished={creation.openCreatedJob}
    >
      <VehicleRequestFields />
      <Banner
        tone="info"
        icon="information-circle"
        title="What happens next"
        message="We find a matching car and inspect it. You can follow each step and read the report."
      />
    </FormScreen>
  );
}

function OrganizerRequestForm(): ReactElement {
  const form = useZodForm(organizerRequestFormSchema, {
    customerId: null,
    ...EMPTY_VEHICLE_REQUEST,
    ...EMPTY_SCHEDULE,
  });
  const creation = useCreateJob();

  function sendRequest(values: z.output<typeof organizerRequestFormSchema>): void {
    const { make, model, yearFrom, yearTo, budgetCents, notes, ...schedule } = values;
    creation.send({ make, model, yearFrom, yearTo, budgetCents, notes, schedule });
  }

  return (
    <FormScreen
      title="New request"
      form={form}
      fieldLabels={{ customerId: 'Customer', ...VEHICLE_REQUEST_LABELS, ...SCHEDULE_LABELS }}
      action={{ ...creation, send: sendRequest }}
      submitLabel="Create job"
      onFinished={creation.openCreatedJob}
    >
      <Card>
        <CustomerField />
      </Card>
      <VehicleRequestFields />
      <ScheduleFields />
    </FormScreen>
  );
}
