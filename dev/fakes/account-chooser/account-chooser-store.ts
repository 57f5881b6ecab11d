import type { GoogleSignIn } from '@lotmark/mobile/src/services/google-sign-in/google-sign-in';
import { create } from 'zustand';

import type { GoogleAccount } from '../../test-logins';
import { authorizeAccount } from '../fake-google-sign-in';

interface AccountChooserState {
  /** Set while the sheet is open. Takes null if the user cancels. */
  resolveAccount: ((account: GoogleAccount | null) => void) | null;
}

export const useAccountChooserStore = create<AccountChooserState>(() => ({ resolveAccount: null }));

/** Opens `AccountChooserSheet` in place of Google's sign-in page. */
export const accountChooserSignIn: GoogleSignIn = {
  async chooseAccount() {
    const account = await new Promise<GoogleAccount | null>((resolveAccount) => {
      useAccountChooserStore.setState({ resolveAccount });
    });
    useAccountChooserStore.setState({ resolveAccount: null });
    return authorizeAccount(account);
  },
};
