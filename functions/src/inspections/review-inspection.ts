import type { Handler } from '../api/handler';
import { runJobAction } from '../jobs/run-job-action';

export const reviewInspection: Handler<'reviewInspection'> = (request, context) => {
  if (request.outcome === 'returned') {
    return runJobAction('returnInspection', request, context, (job) => ({
      fields: { revision: job.revision + 1, returnReason: request.reason },
      events: [{ type: 'inspectionReturned', note: request.reason }],
    }));
  }

  return runJobAction('acceptInspection', request, context, () => ({
    events: [{ type: 'inspectionAccepted' }],
  }));
};
