import type { Role } from '@lotmark/domain';

export interface GoogleAccount {
  email: string;
  name: string;
}

export const TEST_LOGINS: Record<Role, GoogleAccount> = {
  saleAgent: { email: 'sam.rivera@example.com', name: 'Sam Rivera' },
  organizer: { email: 'olivia.grant@example.com', name: 'Olivia Grant' },
  localManager: { email: 'leo.marsh@example.com', name: 'Leo Marsh' },
  purchaseManager: { email: 'priya.nair@example.com', name: 'Priya Nair' },
  buyingManager: { email: 'bea.okafor@example.com', name: 'Bea Okafor' },
  accountManager: { email: 'anders.holm@example.com', name: 'Anders Holm' },
  customer: { email: 'chris.wong@example.com', name: 'Chris Wong' },
};

/** A Google account that the seed does not register. */
export const UNREGISTERED_LOGIN: GoogleAccount = { email: 'noor.haddad@example.com', name: 'Noor Haddad' };

/** The Auth emulator accepts the JSON claims of a Google ID token in place of a signed token. */
export function createEmulatorIdToken({ email, name }: GoogleAccount, isEmailVerified = true): string {
  return JSON.stringify({ sub: `google-${email}`, email, name, email_verified: isEmailVerified });
}
