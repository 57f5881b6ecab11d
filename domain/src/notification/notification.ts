import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/field-schemas';
import { jobEventTypeSchema } from '../job/job-event';

export const notificationSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  type: z.enum([...jobEventTypeSchema.options, 'commented']),
  jobTitle: z.string(),
  /** The event's headline, or "New comment". Never the text of a comment, which its author can delete. */
  message: z.string(),
  actorName: z.string(),
  /** True if the event made the recipient's action the next one. */
  isActionRequired: z.boolean(),
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const pushTokenSchema = z.string().regex(/^(ios|android):\S{1,1024}$/);
