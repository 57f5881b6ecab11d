import * as Notifications from 'expo-notifications';

import { createExpoPushService } from './expo-push-service';
import appConfig from '../../../app.json';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

function buildResponse(data = { jobId: 'job-1' }) {
  return { notification: { request: { identifier: 'notification-1', content: { data } } } };
}

function emitResponse(response) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(response);
}

function subscribeToTaps() {
  const handler = jest.fn();
  createExpoPushService().onReceive(handler);
  return handler;
}

beforeEach(() => jest.resetAllMocks());

describe('register', () => {
  beforeEach(() => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  });

  it('does not request a permission that is already granted', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'abc' });

    await createExpoPushService().register();

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each(['ios', 'android'])('prefixes the token with %s', async (type) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type, data: 'abc' });

    await expect(createExpoPushService().register()).resolves.toBe(`${type}:abc`);
  });

  it('resolves with null when the permission is refused', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(createExpoPushService().register()).resolves.toBeNull();
  });

  it('creates the Android channel that app.json names as the default', async () => {
    const [, { defaultChannel }] = appConfig.expo.plugins.find(([name]) => name === 'expo-notifications');
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

    await createExpoPushService().register();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(defaultChannel, expect.anything());
  });
});

describe('unregister', () => {
  it('removes delivered notifications even if the token cannot be deleted', async () => {
    Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('No network'));

    await expect(createExpoPushService().unregister()).rejects.toThrow('No network');
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('onReceive', () => {
  it('passes on the job of a tapped notification', () => {
    const handler = subscribeToTaps();

    emitResponse(buildResponse({ jobId: 'job-7' }));

    expect(handler).toHaveBeenCalledWith({ jobId: 'job-7' });
  });

  it('passes on the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ jobId: 'job-7' }));

    expect(subscribeToTaps()).toHaveBeenCalledWith({ jobId: 'job-7' });
  });

  it('handles the launch tap once when the listener reports it too', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
    const handler = subscribeToTaps();

    emitResponse(buildResponse());

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it.each([null, {}, { jobId: 'job-1/events' }])('ignores a notification with data %j', (data) => {
    const handler = subscribeToTaps();

    emitResponse(buildResponse(data));

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('foreground presentation', () => {
  it('shows a banner while the app is open', async () => {
    createExpoPushService();

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    await expect(handleNotification()).resolves.toMatchObject({ shouldShowBanner: true });
  });
});
