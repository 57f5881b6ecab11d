import { currencySchema } from '@lotmark/domain';
import { z } from 'zod';

import type { S3Settings } from './media/s3-media-bucket';
import type { PushGatewaySettings } from './notifications/gateway-push-service';

export interface Settings {
  currency: string;
  media: S3Settings;
  pushGateway: PushGatewaySettings | null;
}

type Environment = Record<string, string | undefined>;

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'Expected an http or https URL' });

export function readSettings(environment: Environment): Settings {
  return {
    currency: readSetting(environment, 'CURRENCY', currencySchema),
    media: {
      endpoint: readSetting(environment, 'MEDIA_ENDPOINT', httpUrlSchema),
      region: readSetting(environment, 'MEDIA_REGION'),
      bucketName: readSetting(environment, 'MEDIA_BUCKET'),
      accessKeyId: readSetting(environment, 'MEDIA_ACCESS_KEY_ID'),
      secretAccessKey: readSetting(environment, 'MEDIA_SECRET_ACCESS_KEY'),
    },
    pushGateway: environment.PUSH_GATEWAY_URL ? readPushGatewaySettings(environment) : null,
  };
}

function readPushGatewaySettings(environment: Environment): PushGatewaySettings {
  return {
    url: readSetting(environment, 'PUSH_GATEWAY_URL', httpUrlSchema),
    bearerToken: readSetting(environment, 'PUSH_GATEWAY_TOKEN'),
    iosTopic: readSetting(environment, 'PUSH_GATEWAY_IOS_TOPIC'),
  };
}

function readSetting(environment: Environment, name: string, schema: z.ZodType<string> = z.string()): string {
  const value = environment[name]?.trim();
  if (!value) throw new Error(`Setting ${name} is missing; see functions/.env.example`);

  const result = schema.safeParse(value);
  if (!result.success) throw new Error(`Setting ${name} is invalid: ${result.error.issues[0]?.message}`);
  return result.data;
}
