import type { Inspection, Job } from '@lotmark/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useServices } from '../../context/services-context';
import { buildReportHtml } from '../../lib/report/pdf/build-report-html';
import { useRequest } from '../common/use-request';
import { useShowApiError } from '../common/use-show-api-error';

export function useShareReport(job: Job): {
  shareReport: (inspection: Inspection) => void;
  isSharing: boolean;
} {
  const services = useServices();
  const isOnScreenRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isOnScreenRef.current = true;
      return () => {
        isOnScreenRef.current = false;
      };
    }, []),
  );

  async function exportReport(inspection: Inspection): Promise<void> {
    const html = await buildReportHtml(job, inspection, services);
    // The download can outlast the screen, and its user.
    if (isOnScreenRef.current)
      await services.reportExporter.sharePdf(html, `Inspection-${inspection.vin}.pdf`);
  }

  const { send, isPending } = useRequest({ send: exportReport, onError: useShowApiError() });
  return { shareReport: send, isSharing: isPending };
}
