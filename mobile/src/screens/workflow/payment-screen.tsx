import {
  createPaymentFormSchema,
  formatMoney,
  formatMoneyInput,
  moneyInputSchema,
  type Job,
} from '@lotmark/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '../../components/common/feedback/banner';
import { DateField } from '../../components/common/forms/date-field';
import { FormScreen } from '../../components/common/forms/form-screen';
import { MoneyField } from '../../components/common/forms/money-field';
import { TextField } from '../../components/common/forms/text-field';
import { JobLoader } from '../../components/jobs/job-loader';
import { JobSummaryCard } from '../../components/workflow/job-summary-card';
import { useZodForm } from '../../hooks/common/use-zod-form';
import { useRecordPayment } from '../../hooks/jobs/use-job-actions';
import { toCalendarDate } from '../../lib/format/format-date';
import { formatJobSubtitle } from '../../lib/format/format-job';
import type { ScreenProps } from '../../lib/navigation/routes';

const FIELD_LABELS = {
  paidAmountCents: 'Amount',
  paymentRef: 'Reference',
  paidAt: 'Payment date',
  note: 'Note',
};

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  return <JobLoader jobId={route.params.jobId}>{(job) => <PaymentForm job={job} />}</JobLoader>;
}

function PaymentForm({ job }: { job: Job }): ReactElement {
  const finalPriceCents = job.finalPriceCents ?? 0;
  const action = useRecordPayment(job);
  const form = useZodForm(createPaymentFormSchema(job), {
    paidAmountCents: formatMoneyInput(finalPriceCents),
    paidAt: toCalendarDate(new Date()),
    paymentRef: '',
    note: '',
  });
  const typedAmount = useWatch({ control: form.control, name: 'paidAmountCents' });
  const differenceCents = (moneyInputSchema.safeParse(typedAmount).data ?? finalPriceCents) - finalPriceCents;

  return (
    <FormScreen
      title="Record payment"
      subtitle={formatJobSubtitle(job)}
      form={form}
      fieldLabels={FIELD_LABELS}
      action={action}
      submitLabel="Save and close job"
    >
      <JobSummaryCard job={job} />
      <MoneyField
        name="paidAmountCents"
        label={FIELD_LABELS.paidAmountCents}
        currency={job.currency}
        isLarge
      />
      {differenceCents !== 0 && (
        <Banner
          tone="warning"
          icon="swap-vertical"
          title={`${formatMoney(Math.abs(differenceCents), job.currency)} ${differenceCents > 0 ? 'more' : 'less'} than the final price`}
          message="Explain the difference in the note."
        />
      )}
      <TextField
        name="paymentRef"
        label={FIELD_LABELS.paymentRef}
        placeholder="Invoice or transfer number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField name="paidAt" label={FIELD_LABELS.paidAt} mode="date" />
      <TextField name="note" label={FIELD_LABELS.note} isOptional={differenceCents === 0} multiline />
    </FormScreen>
  );
}
