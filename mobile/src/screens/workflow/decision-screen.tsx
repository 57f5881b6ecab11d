import {
  approvalFormSchema,
  formatMoney,
  moneyInputSchema,
  reasonFieldsSchema,
  type Job,
} from '@lotmark/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '../../components/common/feedback/banner';
import { FormScreen } from '../../components/common/forms/form-screen';
import { MoneyField } from '../../components/common/forms/money-field';
import { TextField } from '../../components/common/forms/text-field';
import { SegmentedControl } from '../../components/common/ui/segmented-control';
import { JobLoader } from '../../components/jobs/job-loader';
import { JobSummaryCard } from '../../components/workflow/job-summary-card';
import { useZodForm } from '../../hooks/common/use-zod-form';
import { combineActions } from '../../hooks/jobs/combine-actions';
import { useApprovePurchase, useRejectPurchase } from '../../hooks/jobs/use-job-actions';
import { formatJobSubtitle } from '../../lib/format/format-job';
import type { ScreenProps } from '../../lib/navigation/routes';

export function DecisionScreen({ route }: ScreenProps<'Decision'>): ReactElement {
  return <JobLoader jobId={route.params.jobId}>{(job) => <DecisionForm job={job} />}</JobLoader>;
}

function DecisionForm({ job }: { job: Job }): ReactElement {
  const [outcome, setOutcome] = useState<'approve' | 'reject'>('approve');
  const approvalForm = useZodForm(approvalFormSchema, { maxPriceCents: '' });
  const rejectionForm = useZodForm(reasonFieldsSchema, { reason: '' });
  const approval = useApprovePurchase(job);
  const rejection = useRejectPurchase(job);
  const screenProps = {
    title: 'Purchase decision',
    subtitle: formatJobSubtitle(job),
    hasOtherInput: approvalForm.formState.isDirty || rejectionForm.formState.isDirty,
  };

  const outcomeChoice = (
    <>
      <JobSummaryCard job={job} />
      <SegmentedControl
        label="Decision"
        options={[
          { value: 'approve', label: 'Approve' },
          { value: 'reject', label: 'Reject' },
        ]}
        value={outcome}
        onChange={setOutcome}
      />
    </>
  );

  if (outcome === 'reject') {
    return (
      <FormScreen
        key={outcome}
        {...screenProps}
        form={rejectionForm}
        fieldLabels={{ reason: 'Reason' }}
        action={combineActions(rejection, approval)}
        submitLabel="Reject purchase"
        submitVariant="danger"
      >
        {outcomeChoice}
        <TextField
          name="reason"
          label="Reason"
          hint="The customer sees this. A rejection is final."
          multiline
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      key={outcome}
      {...screenProps}
      form={approvalForm}
      fieldLabels={{ maxPriceCents: 'Maximum price' }}
      action={combineActions(approval, rejection)}
      submitLabel="Approve purchase"
    >
      {outcomeChoice}
      <MoneyField
        name="maxPriceCents"
        label="Maximum price"
        currency={job.currency}
        hint="The most that the buying manager may pay."
        isLarge
      />
      <BudgetWarning job={job} />
    </FormScreen>
  );
}

function BudgetWarning({ job }: { job: Job }): ReactElement | null {
  const maxPriceCents = moneyInputSchema.safeParse(useWatch({ name: 'maxPriceCents' })).data ?? 0;
  if (maxPriceCents <= job.budgetCents) return null;

  return (
    <Banner
      tone="warning"
      icon="trending-up"
      title={`${formatMoney(maxPriceCents - job.budgetCents, job.currency)} above the budget`}
      message={`${job.customerName} asked for at most ${formatMoney(job.budgetCents, job.currency)}.`}
    />
  );
}
