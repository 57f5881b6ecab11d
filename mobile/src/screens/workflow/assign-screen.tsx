import { assignmentFieldsSchema, getJobTitle, type Job, type User } from '@lotmark/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '../../components/common/feedback/banner';
import { QueryPlaceholder } from '../../components/common/feedback/query-placeholder';
import { DateField } from '../../components/common/forms/date-field';
import { FormScreen } from '../../components/common/forms/form-screen';
import { StackScreen } from '../../components/common/layout/stack-screen';
import { JobLoader } from '../../components/jobs/job-loader';
import { JobSummaryCard } from '../../components/workflow/job-summary-card';
import { PersonField } from '../../components/workflow/person-field';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { useZodForm } from '../../hooks/common/use-zod-form';
import { useAssignJob } from '../../hooks/jobs/use-job-actions';
import { useUsers } from '../../hooks/users/use-directory';
import { joinDetails } from '../../lib/format/format-text';
import { listAssignableAgents } from '../../lib/jobs/assignable-agents';
import type { ScreenProps } from '../../lib/navigation/routes';

const FIELD_LABELS = {
  scheduledAt: 'Inspection date',
  agentId: 'Sale agent',
  localManagerId: 'Local manager',
};

export function AssignScreen({ route }: ScreenProps<'Assign'>): ReactElement {
  const result = useUsers();
  const activeUsers = result.data?.filter((user) => user.active);

  if (!activeUsers) {
    return (
      <StackScreen title="Assign" isForm>
        <QueryPlaceholder result={result} subject="the sale agents" layout="rows" />
      </StackScreen>
    );
  }
  return (
    <JobLoader jobId={route.params.jobId}>
      {(job) => <AssignForm job={job} activeUsers={activeUsers} />}
    </JobLoader>
  );
}

function AssignForm({ job, activeUsers }: { job: Job; activeUsers: User[] }): ReactElement {
  const navigation = useStackNavigation();
  const agents = listAssignableAgents(activeUsers, job);
  const managers = activeUsers.filter(
    ({ role, branchId }) => role === 'localManager' && branchId === job.branchId,
  );
  const [isReassign] = useState(job.status !== 'scheduled');
  const action = useAssignJob(job, isReassign ? 'reassign' : 'assign');
  const form = useZodForm(assignmentFieldsSchema, {
    agentId: agents.find(({ id }) => id === job.agentId)?.id ?? null,
    localManagerId: managers.find(({ id }) => id === job.localManagerId)?.id ?? null,
    scheduledAt: job.scheduledAt,
  });
  const agentId = useWatch({ control: form.control, name: 'agentId' });

  return (
    <FormScreen
      title={isReassign ? 'Reassign' : 'Assign'}
      subtitle={joinDetails(getJobTitle(job), job.branchName)}
      form={form}
      fieldLabels={FIELD_LABELS}
      action={action}
      submitLabel={isReassign ? 'Save and notify' : 'Assign and notify'}
    >
      <JobSummaryCard job={job} />
      <DateField name="scheduledAt" label={FIELD_LABELS.scheduledAt} mode="datetime" />
      <PersonField
        name="agentId"
        label={FIELD_LABELS.agentId}
        people={agents}
        emptyContent={
          <Banner
            tone="info"
            icon="person-add"
            title="There is no active sale agent"
            message="Add one to assign this job."
            onPress={() => navigation.navigate('AddUser')}
          />
        }
      />
      {isReassign && agentId !== job.agentId && (
        <Banner
          tone="warning"
          icon="warning"
          title={`${job.agentName} loses this job`}
          message="Any work that they haven't sent will not be submitted."
        />
      )}
      <PersonField
        name="localManagerId"
        label={FIELD_LABELS.localManagerId}
        isOptional
        hint={managers.length > 0 ? 'Any local manager of the branch can review.' : null}
        people={managers}
        emptyContent={
          <Banner
            tone="warning"
            icon="information-circle"
            title={`${job.branchName} has no local manager`}
            message="The inspection can't be reviewed until it has one."
          />
        }
      />
    </FormScreen>
  );
}
