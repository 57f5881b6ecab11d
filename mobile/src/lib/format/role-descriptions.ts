import type { Role } from '@lotmark/domain';

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  customer: 'Requests cars and follows their own jobs.',
  organizer: 'Schedules and assigns jobs, and manages users. Sees every job.',
  saleAgent: 'Inspects the cars that are assigned to them.',
  localManager: 'Reviews the inspections of their branch.',
  purchaseManager: 'Approves purchases and sets the maximum price. Sees every job.',
  buyingManager: 'Bids or buys, and records the result. Sees every job.',
  accountManager: 'Records payments and closes jobs. Sees every job.',
};
