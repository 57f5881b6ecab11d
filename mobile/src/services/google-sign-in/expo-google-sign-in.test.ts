import { openAuthSessionAsync } from 'expo-web-browser';

import { createExpoGoogleSignIn } from './expo-google-sign-in';

jest.mock('expo-application', () => ({ applicationId: 'com.lotmark.app' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const googleSignIn = createExpoGoogleSignIn('client-id');
const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (authUrl, redirectUri) => {
    const state = new URL(authUrl).searchParams.get('state');
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}` };
  });
}

function mockTokenResponse(body) {
  fetchMock.mockResolvedValueOnce(Response.json(body));
}

beforeEach(() => mockRedirect({ code: 'auth-code' }));

describe('chooseAccount', () => {
  it('opens the account chooser with the code flow and PKCE', async () => {
    await googleSignIn.chooseAccount();

    const authUrl = new URL(openAuthSessionAsync.mock.lastCall[0]);
    expect(Object.fromEntries(authUrl.searchParams)).toMatchObject({
      client_id: 'client-id',
      redirect_uri: 'com.lotmark.app:/oauthredirect',
      response_type: 'code',
      code_challenge_method: 'S256',
      prompt: 'select_account',
      scope: 'openid profile email',
    });
  });

  it.each(['cancel', 'dismiss'])('resolves with null when the browser reports %s', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });

    await expect(googleSignIn.chooseAccount()).resolves.toBeNull();
  });

  it('resolves with null when the user declines consent', async () => {
    mockRedirect({ error: 'access_denied' });

    await expect(googleSignIn.chooseAccount()).resolves.toBeNull();
  });

  it('rejects a redirect with the state of another request', async () => {
    mockRedirect({ code: 'auth-code', state: 'other-state' });

    await expect(googleSignIn.chooseAccount()).rejects.toMatchObject({ code: 'state_mismatch' });
  });
});

describe('fetchIdToken', () => {
  it('resolves with the ID token', async () => {
    mockTokenResponse({ access_token: 'access-token', id_token: 'id-token' });
    const { fetchIdToken } = await googleSignIn.chooseAccount();

    await expect(fetchIdToken()).resolves.toBe('id-token');
  });

  it('sends the code with its PKCE verifier', async () => {
    mockTokenResponse({ access_token: 'access-token', id_token: 'id-token' });
    const { fetchIdToken } = await googleSignIn.chooseAccount();

    await fetchIdToken();

    const form = Object.fromEntries(new URLSearchParams(fetchMock.mock.lastCall[1].body));
    expect(form).toMatchObject({ code: 'auth-code', code_verifier: expect.stringMatching(/^.{43,128}$/) });
  });

  it('reports a network failure as offline', async () => {
    const { fetchIdToken } = await googleSignIn.chooseAccount();

    await expect(fetchIdToken()).rejects.toMatchObject({ reason: 'offline' });
  });

  it('does not report a refused code as offline', async () => {
    mockTokenResponse({ error: 'invalid_grant' });
    const { fetchIdToken } = await googleSignIn.chooseAccount();

    await expect(fetchIdToken()).rejects.toMatchObject({ reason: 'unknown' });
  });
});
