import { readSettings } from './settings';

const REQUIRED_SETTINGS = {
  CURRENCY: 'EUR',
  MEDIA_ENDPOINT: 'https://media.example.com',
  MEDIA_REGION: 'us-east-1',
  MEDIA_BUCKET: 'lotmark',
  MEDIA_ACCESS_KEY_ID: 'access-key',
  MEDIA_SECRET_ACCESS_KEY: 'secret-key',
};

const PUSH_SETTINGS = {
  PUSH_GATEWAY_URL: 'https://push.example.com/api/push',
  PUSH_GATEWAY_TOKEN: 'gateway-token',
  PUSH_GATEWAY_IOS_TOPIC: 'com.example.lotmark',
};

describe('readSettings', () => {
  it.each(Object.keys(REQUIRED_SETTINGS))('names a missing %s', (name) => {
    expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: undefined })).toThrow(
      `Setting ${name} is missing`,
    );
  });

  it.each([
    ['CURRENCY', 'euro'],
    ['MEDIA_ENDPOINT', 'media.example.com:9000'],
    ['PUSH_GATEWAY_URL', 'push.example.com'],
  ])('names an invalid %s', (name, value) => {
    expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`Setting ${name} is invalid`);
  });

  it('drops the trailing newline of a secret that was set from a file', () => {
    const { media } = readSettings({ ...REQUIRED_SETTINGS, MEDIA_SECRET_ACCESS_KEY: 'secret-key\n' });

    expect(media.secretAccessKey).toBe('secret-key');
  });

  it('has no push gateway when PUSH_GATEWAY_URL is empty', () => {
    expect(readSettings({ ...REQUIRED_SETTINGS, PUSH_GATEWAY_URL: '' }).pushGateway).toBeNull();
  });

  it('reads the push gateway when PUSH_GATEWAY_URL is set', () => {
    expect(readSettings({ ...REQUIRED_SETTINGS, ...PUSH_SETTINGS }).pushGateway).toEqual({
      url: 'https://push.example.com/api/push',
      bearerToken: 'gateway-token',
      iosTopic: 'com.example.lotmark',
    });
  });

  it.each(['PUSH_GATEWAY_TOKEN', 'PUSH_GATEWAY_IOS_TOPIC'])('requires %s for a push gateway', (name) => {
    const environment = { ...REQUIRED_SETTINGS, ...PUSH_SETTINGS, [name]: '' };

    expect(() => readSettings(environment)).toThrow(`Setting ${name} is missing`);
  });
});
