import type { Handler } from '../api/handler';
import { runJobAction } from '../jobs/run-job-action';

export const startInspection: Handler<'startInspection'> = (request, context) =>
  runJobAction('startInspection', request, context, () => ({ events: [{ type: 'inspectionStarted' }] }));
