import { getJobTitle, scheduleFieldsSchema, type Job } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { Banner } from '../../components/common/feedback/banner';
import { FormScreen } from '../../components/common/forms/form-screen';
import { JobLoader } from '../../components/jobs/job-loader';
import { JobSummaryCard } from '../../components/workflow/job-summary-card';
import { EMPTY_SCHEDULE, SCHEDULE_LABELS, ScheduleFields } from '../../components/workflow/schedule-fields';
import { useZodForm } from '../../hooks/common/use-zod-form';
import { useScheduleJob } from '../../hooks/jobs/use-job-actions';
import type { ScreenProps } from '../../lib/navigation/routes';

export function ScheduleScreen({ route }: ScreenProps<'Schedule'>): ReactElement {
  return <JobLoader jobId={route.params.jobId}>{(job) => <ScheduleForm job={job} />}</JobLoader>;
}

function ScheduleForm({ job }: { job: Job }): ReactElement {
  const form = useZodForm(scheduleFieldsSchema, EMPTY_SCHEDULE);
  const action = useScheduleJob(job);

  return (
    <FormScreen
      title="Schedule"
      subtitle={getJobTitle(job)}
      form={form}
      fieldLabels={SCHEDULE_LABELS}
      action={action}
      submitLabel="Schedule job"
    >
      <JobSummaryCard job={job} />
      {job.notes ? (
        <Banner tone="info" icon="document-text" title="The customer's notes" message={job.notes} />
      ) : null}
      <ScheduleFields />
    </FormScreen>
  );
}
