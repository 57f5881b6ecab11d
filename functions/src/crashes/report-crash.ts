import * as logger from 'firebase-functions/logger';

import type { Handler } from '../api/handler';
import { readCaller } from '../api/read-caller';
import { runReadOnlyTransaction } from '../database/transactions';

export const reportCrash: Handler<'reportCrash'> = async (report, { claims }) => {
  const caller = await runReadOnlyTransaction((transaction) => readCaller(transaction, claims));
  // logger.error would attach this function's stack, which says nothing about the app.
  logger.write({ severity: 'ERROR', message: 'App crash', userId: caller.id, report });
  return {};
};
