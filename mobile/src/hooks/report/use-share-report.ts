import type { Inspection, Job } from '@lotmark/domain';

import { useServices } from '../../context/services-context';
import { shareReportPdf } from '../../lib/report/pdf/share-report-pdf';
import { useRequest } from '../common/use-request';
import { useShowApiError } from '../common/use-show-api-error';

export function useShareReport(job: Job): {
  shareReport: (inspection: Inspection) => void;
  isSharing: boolean;
} {
  const services = useServices();
  const { send, isPending } = useRequest({
    send: (inspection: Inspection) => shareReportPdf(job, inspection, services),
    onError: useShowApiError(),
  });
  return { shareReport: send, isSharing: isPending };
}
