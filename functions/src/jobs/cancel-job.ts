import { runJobAction } from './run-job-action';
import type { Handler } from '../api/handler';

export const cancelJob: Handler<'cancelJob'> = (request, context) =>
  runJobAction('cancel', request, context, () => ({
    fields: { cancelReason: request.reason },
    events: [{ type: 'cancelled', note: request.reason }],
  }));
