import { hash } from 'node:crypto';

import { getFunctions } from 'firebase/functions';
import pLimit from 'p-limit';

import { expandToBytes } from './photo-bytes';
import { createFetchFileUploader } from '../../../dev/fakes/fetch-file-uploader';
import { ApiError } from '../../../mobile/src/services/firebase/api-error';
import { createCallFunction } from '../../../mobile/src/services/firebase/call-function';

const SEED = 20270109;

/**
 * The `server` of a simulated device, backed by the emulators and the dev bucket. It drops `dropRate` of the
 * requests: half of those before the server, and half after the server has handled them.
 */
export function createLossyLink(session, dropRate) {
  const callFunction = createCallFunction({ auth: session.auth, functions: getFunctions(session.app) });
  const fileUploader = createFetchFileUploader(async (content) => expandToBytes(content));
  // The Functions emulator starts a process for each concurrent call.
  const callLimit = pLimit(1);
  let requestCount = 0;

  async function sendRequest(send) {
    requestCount += 1;
    const randomValue = hash('sha256', `${SEED}/${requestCount}`, 'buffer').readUInt32BE() / 2 ** 32;

    if (randomValue < dropRate / 2) throw new ApiError('offline', 'The link dropped the request');
    const response = await send();
    if (randomValue < dropRate) throw new ApiError('offline', 'The link dropped the response');
    return response;
  }

  return {
    handleCall: (_userId, name, request) => sendRequest(() => callLimit(callFunction, name, request)),
    handlePut: (url, content) => sendRequest(() => fileUploader.putFile(content, { url, onProgress() {} })),
  };
}
