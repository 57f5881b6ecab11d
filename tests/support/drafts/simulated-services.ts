import { DEVICE_CALL_NAMES, sleep } from './fault-injector';
import { ApiError } from '../../../mobile/src/services/firebase/api-error';
import { applyTimeout } from '../../../mobile/src/services/firebase/apply-timeout';
import { createSignedUrlMediaStore } from '../../../mobile/src/services/media-store/signed-url-media-store';

export const REQUEST_LATENCY_MS = 50;

/** The services of one draft manager on `device`. Each of their calls passes through `runCall`. */
export function createSimulatedServices(device, runCall) {
  function interceptCalls(service) {
    const interceptedService = { ...service };
    for (const name of DEVICE_CALL_NAMES.filter((callName) => callName in service)) {
      interceptedService[name] = (...args) =>
        runCall(name, args[0]?.original ?? args[0] ?? '', () => service[name](...args));
    }
    return interceptedService;
  }

  function sendRequest(name, target, handleRequest) {
    return runCall(name, target, async () => {
      await sleep(REQUEST_LATENCY_MS);
      if (!device.isOnline) throw new ApiError('offline', `${name} of ${target} has no connection`);
      return handleRequest();
    });
  }

  async function callFunction(name, request) {
    // Like Firebase Auth, this takes the token of whoever is signed in when the call starts.
    const { signedInUserId, isSignInExpired } = device;
    if (isSignInExpired) throw new ApiError('signedOut', `${name} was not sent: the sign-in has expired`);

    const handleRequest = () => device.server.handleCall(signedInUserId, name, request);
    return applyTimeout(sendRequest(name, request.key ?? request.jobId, handleRequest), name);
  }

  const fileUploader = {
    getByteLength: async (uri) => device.photoFileStore.readUri(uri).length,
    async putFile(uri, { url }) {
      const content = device.photoFileStore.readUri(uri);
      return sendRequest('putFile', url, () => device.server.handlePut(url, content));
    },
  };

  return {
    storage: interceptCalls(device.storage),
    photoFileStore: interceptCalls(device.photoFileStore),
    callFunction,
    mediaStore: createSignedUrlMediaStore(callFunction, fileUploader),
  };
}
