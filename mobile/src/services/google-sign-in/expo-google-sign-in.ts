import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt, TokenError } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

import type { GoogleSignIn } from './google-sign-in';
import { ApiError } from '../firebase/api-error';

/** Authorization code flow with PKCE. `clientId` is the OAuth client of the current platform. */
export function createExpoGoogleSignIn(clientId: string): GoogleSignIn {
  return {
    async chooseAccount() {
      const request = new AuthRequest({
        clientId,
        redirectUri: `${applicationId}:/oauthredirect`,
        scopes: ['openid', 'profile', 'email'],
        prompt: Prompt.SelectAccount,
      });
      const code = await promptForCode(request);
      return code === null ? null : { fetchIdToken: () => fetchIdToken(request, code) };
    },
  };
}

/** Resolves with null if the user closes the browser or declines on the consent page. */
async function promptForCode(request: AuthRequest): Promise<string | null> {
  const result = await request.promptAsync(discovery);
  if (result.type !== 'success' && result.type !== 'error') return null;
  if (result.error?.code === 'access_denied') return null;
  if (result.error) throw result.error;
  if (!result.params.code) throw new Error('The OAuth redirect has no code parameter');
  return result.params.code;
}

async function fetchIdToken(request: AuthRequest, code: string): Promise<string> {
  const { clientId, redirectUri, codeVerifier = '' } = request;
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
    discovery,
  ).catch((error: unknown) => {
    const reason = error instanceof TokenError ? 'unknown' : 'offline';
    throw new ApiError(reason, `The OAuth code exchange failed: ${String(error)}`);
  });
  if (!idToken) throw new Error('The OAuth token response has no id_token');
  return idToken;
}
