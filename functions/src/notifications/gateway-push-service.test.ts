import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createGatewayPushService } from './gateway-push-service';

const PAYLOAD = { title: 'Mazda 6', body: 'Inspection submitted · Sam Rivera', jobId: 'job-1' };

let gateway;
let requests;
let responseStatus;
let pushService;

beforeEach(async () => {
  requests = [];
  responseStatus = 200;
  gateway = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await json(request) });
    response.writeHead(responseStatus).end('{}');
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  pushService = createGatewayPushService({
    url: `http://127.0.0.1:${gateway.address().port}/api/push`,
    bearerToken: 'gateway-token',
    iosTopic: 'com.example.lotmark',
  });
});

afterEach(() => once(gateway.close(), 'close'));

describe('createGatewayPushService', () => {
  it('sends one authorized POST for the devices of both platforms', async () => {
    await pushService.send(['ios:phone', 'android:tablet', 'ios:spare'], PAYLOAD);

    expect(requests).toMatchObject([
      {
        method: 'POST',
        url: '/api/push',
        headers: { authorization: 'Bearer gateway-token', 'content-type': 'application/json' },
        body: { notifications: [{ tokens: ['phone', 'spare'] }, { tokens: ['tablet'] }] },
      },
    ]);
  });

  it('gives iOS the APNs topic and the jobId inside data.body', async () => {
    await pushService.send(['ios:phone'], PAYLOAD);

    expect(requests[0].body.notifications).toEqual([
      {
        platform: 1,
        tokens: ['phone'],
        topic: 'com.example.lotmark',
        push_type: 'alert',
        title: PAYLOAD.title,
        message: PAYLOAD.body,
        priority: 'high',
        sound: 'default',
        data: { body: { jobId: 'job-1' } },
      },
    ]);
  });

  it('gives Android no topic and the jobId inside data', async () => {
    await pushService.send(['android:tablet'], PAYLOAD);

    expect(requests[0].body.notifications).toEqual([
      {
        platform: 2,
        tokens: ['tablet'],
        title: PAYLOAD.title,
        message: PAYLOAD.body,
        priority: 'high',
        sound: 'default',
        data: { jobId: 'job-1' },
      },
    ]);
  });

  it('keeps a colon inside a device token', async () => {
    await pushService.send(['android:instance:APA91b'], PAYLOAD);

    expect(requests[0].body.notifications[0].tokens).toEqual(['instance:APA91b']);
  });

  it('rejects with the status when the gateway refuses', async () => {
    responseStatus = 401;

    await expect(pushService.send(['ios:phone'], PAYLOAD)).rejects.toThrow(
      'Push gateway returned status 401',
    );
  });
});
