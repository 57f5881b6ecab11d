import { z } from 'zod';

export const roleSchema = z.enum([
  'customer',
  'organizer',
  'saleAgent',
  'localManager',
  'purchaseManager',
  'buyingManager',
  'accountManager',
]);
export type Role = z.infer<typeof roleSchema>;
export const ROLES = roleSchema.options;

export const ROLE_LABELS: Record<Role, string> = {
  customer: 'Customer',
  organizer: 'Organizer',
  saleAgent: 'Sale agent',
  localManager: 'Local manager',
  purchaseManager: 'Purchase manager',
  buyingManager: 'Buying manager',
  accountManager: 'Account manager',
};

export function requiresBranch(role: Role): boolean {
  return role === 'saleAgent' || role === 'localManager';
}
