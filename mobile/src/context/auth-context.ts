import type { User } from '@lotmark/domain';
import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';
import type { Account } from '../lib/auth/account';
import type { AuthController } from '../lib/auth/auth-controller';

export const AuthControllerContext = createContext<AuthController | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useAuthController(): AuthController {
  return useRequiredContext(AuthControllerContext, 'AuthControllerContext');
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useCurrentUser(): User {
  return useAccount().user;
}
