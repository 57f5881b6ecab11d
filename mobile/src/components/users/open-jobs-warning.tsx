import { formatCount, getJobTitle, type User } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { useJobsAwaiting } from '../../hooks/jobs/use-jobs-awaiting';
import { formatLot } from '../../lib/format/format-job';
import { joinDetails } from '../../lib/format/format-text';
import { Banner } from '../common/feedback/banner';

export function OpenJobsWarning({ agent }: { agent: User }): ReactElement | null {
  const page = useJobsAwaiting(agent);
  if (!page?.items.length) return null;

  const countText = `${page.items.length >= page.limit ? 'At least ' : ''}${formatCount(page.items.length, 'open job')}`;
  return (
    <Banner
      tone="warning"
      icon="clipboard"
      title={`${countText} to reassign`}
      message={page.items.map((job) => joinDetails(getJobTitle(job), formatLot(job))).join('\n')}
    />
  );
}
