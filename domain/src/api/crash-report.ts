import { z } from 'zod';

export const MAX_CRASH_MESSAGE_LENGTH = 500;
export const MAX_CRASH_STACK_LENGTH = 4_000;

export const crashReportSchema = z.object({
  source: z.string().max(100),
  message: z.string().max(MAX_CRASH_MESSAGE_LENGTH),
  stack: z.string().max(MAX_CRASH_STACK_LENGTH),
  platform: z.string().max(100),
  appVersion: z.string().max(100),
});
export type CrashReport = z.infer<typeof crashReportSchema>;
