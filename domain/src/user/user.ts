import { z } from 'zod';

import { roleSchema } from './role';
import { idSchema, timestampSchema } from '../common/field-schemas';
import { currencySchema } from '../money/format-money';

export const userSchema = z.object({
  id: idSchema,
  /** Null until the invited user first signs in. */
  googleSub: z.string().nullable(),
  email: z.string(),
  /** Equals `email` for an invitation without a name, until the first sign-in supplies one. */
  name: z.string(),
  role: roleSchema,
  branchId: idSchema.nullable(),
  branchName: z.string().nullable(),
  active: z.boolean(),
  notificationsEnabled: z.boolean(),
  pushTokens: z.array(z.string()),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** The fields of a user that decide what they can see and do. */
export type Actor = Pick<User, 'id' | 'role' | 'branchId'>;

export const profileSchema = z.object({ user: userSchema, currency: currencySchema });
export type Profile = z.infer<typeof profileSchema>;

export const branchSchema = z.object({ id: idSchema, name: z.string(), city: z.string() });
export type Branch = z.infer<typeof branchSchema>;
