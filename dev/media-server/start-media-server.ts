import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { handleBucketRequest, type HttpRequest, type HttpResponse } from './handle-bucket-request';
import { FAULTS_PATH, MEDIA_SERVER_URL, mediaFaultsSchema, RESET_PATH } from './media-server-control';
import { LOOPBACK_HOST, PORTS } from '../emulator-settings';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT',
  'Access-Control-Allow-Headers': '*',
};

/** Serves an in-memory bucket, and resolves once it is listening. */
export async function startMediaServer(host = LOOPBACK_HOST): Promise<Server> {
  const objects = new Map<string, Buffer>();
  let faults = mediaFaultsSchema.parse({});

  async function handleRequest(request: HttpRequest): Promise<HttpResponse> {
    const { pathname } = request.url;
    if (request.method === 'OPTIONS') return { status: 204 };

    if (pathname === FAULTS_PATH) {
      faults = mediaFaultsSchema.parse(JSON.parse(request.body.toString()));
      return { status: 204 };
    }
    if (pathname === RESET_PATH) {
      faults = mediaFaultsSchema.parse({});
      objects.clear();
      return { status: 204 };
    }
    if (pathname.includes(faults.pathSubstring)) {
      await setTimeout(faults.delayMs);
      if (faults.failureCount > 0) {
        faults.failureCount -= 1;
        return { status: 503 };
      }
    }
    return handleBucketRequest(objects, request);
  }

  const server = createServer(async (request, response) => {
    try {
      const { status, headers, body } = await handleRequest({
        method: request.method,
        url: new URL(request.url ?? '/', MEDIA_SERVER_URL),
        body: await buffer(request),
      });
      response.writeHead(status, { ...CORS_HEADERS, ...headers }).end(body);
    } catch (error) {
      // An aborted upload rejects while its body is read, and must not end the process.
      response.writeHead(400, CORS_HEADERS).end(String(error));
    }
  });
  await once(server.listen(PORTS.media, host), 'listening');
  return server;
}
