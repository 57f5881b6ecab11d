import { randomUUID } from 'node:crypto';

import { resetEmulators } from '../../dev/seed/reset-emulators';
import { readUser } from '../support/emulator/documents';
import { createUserSession } from '../support/emulator/team';

let token;

beforeAll(resetEmulators);

beforeEach(() => {
  token = `ios:${randomUUID()}`;
});

describe('push tokens', () => {
  it('are stored once when registered twice', async () => {
    const { call, user } = await createUserSession('customer');

    await call('registerPushToken', { token });
    await call('registerPushToken', { token });

    expect((await readUser(user)).pushTokens).toEqual([token]);
  });

  it("are taken from the phone's previous user", async () => {
    const previous = await createUserSession('customer', { pushTokens: [token, 'android:tablet'] });
    const { call } = await createUserSession('customer');

    await call('registerPushToken', { token });

    expect((await readUser(previous.user)).pushTokens).toEqual(['android:tablet']);
  });

  it('are limited to the 10 most recent', async () => {
    const pushTokens = Array.from({ length: 10 }, (_, index) => `android:old-${index}`);
    const { call, user } = await createUserSession('customer', { pushTokens });

    await call('registerPushToken', { token });

    expect((await readUser(user)).pushTokens).toEqual([...pushTokens.slice(1), token]);
  });

  it('are removed when unregistered', async () => {
    const { call, user } = await createUserSession('customer', { pushTokens: [token] });

    await call('unregisterPushToken', { token });

    expect((await readUser(user)).pushTokens).toEqual([]);
  });
});
