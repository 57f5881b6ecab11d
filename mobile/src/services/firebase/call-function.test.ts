import { FirebaseError } from 'firebase/app';
import { httpsCallable } from 'firebase/functions';

import { REQUEST_TIMEOUT_MS } from './apply-timeout';
import { createCallFunction } from './call-function';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));
jest.useFakeTimers();

const RESPONSE = { urlsByKey: {}, refusedKeys: [] };

function setUpClient() {
  const getIdToken = jest.fn(async () => 'id-token');
  const auth = { authStateReady: async () => undefined, currentUser: { uid: 'sam', getIdToken } };
  const sendRequest = jest.fn(async () => ({ data: RESPONSE }));
  httpsCallable.mockReturnValue(sendRequest);
  const callFunction = createCallFunction({ auth });

  return { auth, getIdToken, sendRequest, requestUrls: () => callFunction('getDownloadUrls', { keys: [] }) };
}

describe('createCallFunction', () => {
  it('resolves with the parsed response', async () => {
    const { requestUrls } = setUpClient();

    await expect(requestUrls()).resolves.toEqual(RESPONSE);
  });

  it('rejects a response that does not match its schema', async () => {
    const { sendRequest, requestUrls } = setUpClient();
    sendRequest.mockResolvedValue({ data: '<html>Wi-Fi login</html>' });

    await expect(requestUrls()).rejects.toMatchObject({ reason: 'unknown' });
  });

  it('rejects with signedOut when there is no user', async () => {
    const { auth, requestUrls } = setUpClient();
    auth.currentUser = null;

    await expect(requestUrls()).rejects.toMatchObject({ reason: 'signedOut' });
  });

  it('sends nothing when the token refresh fails', async () => {
    const { getIdToken, sendRequest, requestUrls } = setUpClient();
    getIdToken.mockRejectedValue(new FirebaseError('auth/network-request-failed', 'No network'));

    await expect(requestUrls()).rejects.toMatchObject({ reason: 'offline' });
    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('sends nothing when another user signs in during the token refresh', async () => {
    const { auth, getIdToken, sendRequest, requestUrls } = setUpClient();
    getIdToken.mockImplementation(async () => {
      auth.currentUser = { uid: 'olivia' };
    });

    await expect(requestUrls()).rejects.toMatchObject({ reason: 'signedOut' });
    expect(sendRequest).not.toHaveBeenCalled();
  });

  it.each(['getIdToken', 'sendRequest'])('times out when %s stalls', async (stepName) => {
    const client = setUpClient();
    client[stepName].mockReturnValue(new Promise(() => undefined));

    const errorPromise = client.requestUrls().catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await errorPromise).toMatchObject({ reason: 'timeout' });
  });
});
