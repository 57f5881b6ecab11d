import { JOB_STATUS_LABELS, type JobStatus } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { STATUS_BADGES } from './badges';
import { Chip } from '../common/ui/chip';

export function StatusChip({ status }: { status: JobStatus }): ReactElement {
  return <Chip label={JOB_STATUS_LABELS[status]} {...STATUS_BADGES[status]} />;
}
