import {
  getOverrunCents,
  getPurchaseResultLabel,
  purchaseFormSchema,
  reasonFieldsSchema,
  type Job,
} from '@lotmark/domain';
import { useState, type ReactElement } from 'react';

import { DateField } from '../../components/common/forms/date-field';
import { FormScreen } from '../../components/common/forms/form-screen';
import { MoneyField } from '../../components/common/forms/money-field';
import { TextField } from '../../components/common/forms/text-field';
import { SegmentedControl } from '../../components/common/ui/segmented-control';
import { JobLoader } from '../../components/jobs/job-loader';
import { JobSummaryCard } from '../../components/workflow/job-summary-card';
import { OverrunSheet } from '../../components/workflow/overrun-sheet';
import { useZodForm } from '../../hooks/common/use-zod-form';
import { combineActions } from '../../hooks/jobs/combine-actions';
import { useRecordLoss, useRecordPurchase, type PurchaseValues } from '../../hooks/jobs/use-job-actions';
import { toCalendarDate } from '../../lib/format/format-date';
import { formatJobSubtitle } from '../../lib/format/format-job';
import type { ScreenProps } from '../../lib/navigation/routes';

const PURCHASE_LABELS = { finalPriceCents: 'Final price', purchasedAt: 'Purchase date' };

export function PurchaseResultScreen({ route }: ScreenProps<'PurchaseResult'>): ReactElement {
  return <JobLoader jobId={route.params.jobId}>{(job) => <PurchaseResultForm job={job} />}</JobLoader>;
}

function PurchaseResultForm({ job }: { job: Job }): ReactElement {
  const [outcome, setOutcome] = useState<'purchased' | 'lost'>('purchased');
  const [unconfirmedOverrun, setUnconfirmedOverrun] = useState<PurchaseValues | null>(null);
  const purchaseForm = useZodForm(purchaseFormSchema, {
    finalPriceCents: '',
    purchasedAt: toCalendarDate(new Date()),
  });
  const lossForm = useZodForm(reasonFieldsSchema, { reason: '' });
  const purchase = useRecordPurchase(job);
  const loss = useRecordLoss(job);
  const screenProps = {
    title: 'Record purchase',
    subtitle: formatJobSubtitle(job),
    hasOtherInput: purchaseForm.formState.isDirty || lossForm.formState.isDirty,
  };

  function sendPurchase(values: PurchaseValues): void {
    if (getOverrunCents(job, values.finalPriceCents) > 0) setUnconfirmedOverrun(values);
    else purchase.send({ ...values, isOverrunConfirmed: false });
  }

  function confirmOverrun(values: PurchaseValues): void {
    setUnconfirmedOverrun(null);
    purchase.send({ ...values, isOverrunConfirmed: true });
  }

  const outcomeChoice = (
    <>
      <JobSummaryCard job={job} />
      <SegmentedControl
        label="Result"
        options={[
          { value: 'purchased', label: getPurchaseResultLabel(job) },
          { value: 'lost', label: 'Lost' },
        ]}
        value={outcome}
        onChange={setOutcome}
      />
    </>
  );

  if (outcome === 'lost') {
    return (
      <FormScreen
        key={outcome}
        {...screenProps}
        form={lossForm}
        fieldLabels={{ reason: 'Note' }}
        action={combineActions(loss, purchase)}
        submitLabel="Record as lost"
        submitVariant="danger"
      >
        {outcomeChoice}
        <TextField
          name="reason"
          label="Note"
          placeholder="Outbid, withdrawn, already sold"
          hint="The customer sees this. It ends the job."
          multiline
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      key={outcome}
      {...screenProps}
      form={purchaseForm}
      fieldLabels={PURCHASE_LABELS}
      action={{ ...combineActions(purchase, loss), send: sendPurchase }}
      submitLabel="Save purchase"
    >
      {outcomeChoice}
      <MoneyField
        name="finalPriceCents"
        label={PURCHASE_LABELS.finalPriceCents}
        currency={job.currency}
        isLarge
      />
      <DateField name="purchasedAt" label={PURCHASE_LABELS.purchasedAt} mode="date" />
      {unconfirmedOverrun && (
        <OverrunSheet
          job={job}
          finalPriceCents={unconfirmedOverrun.finalPriceCents}
          onConfirm={() => confirmOverrun(unconfirmedOverrun)}
          onCancel={() => setUnconfirmedOverrun(null)}
        />
      )}
    </FormScreen>
  );
}
