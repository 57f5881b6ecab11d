import {
  DeleteObjectCommand,
  GetObjectCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import { SIGNED_URL_LIFETIME_SECONDS } from '@lotmark/domain';

import type { MediaBucket } from './media-bucket';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucketName: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const CONTENT_TYPE = 'image/jpeg';
const REQUEST_TIMEOUT_MS = 5_000;

export function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }: S3Settings): S3Client {
  return new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Self-hosted servers have no DNS name per bucket.
    forcePathStyle: true,
    // The default would sign the checksum of an empty body into each upload URL.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { requestTimeout: REQUEST_TIMEOUT_MS, throwOnRequestTimeout: true },
  });
}

export function createS3MediaBucket(settings: S3Settings): MediaBucket {
  const { bucketName } = settings;
  const client = createS3Client(settings);

  return {
    async signUpload(key, byteLength) {
      const command = new PutObjectCommand({
        Bucket: bucketName,
        Key: key,
        ContentType: CONTENT_TYPE,
        ContentLength: byteLength,
        IfNoneMatch: '*',
      });
      const uploadUrl = await getSignedUrl(client, command, {
        expiresIn: SIGNED_URL_LIFETIME_SECONDS,
        signableHeaders: new Set(['content-type', 'content-length', 'if-none-match']),
      });
      // HTTP clients set Content-Length themselves.
      return { uploadUrl, headers: { 'Content-Type': CONTENT_TYPE, 'If-None-Match': '*' } };
    },

    signDownloadUrl(key) {
      const command = new GetObjectCommand({ Bucket: bucketName, Key: key });
      return getSignedUrl(client, command, { expiresIn: SIGNED_URL_LIFETIME_SECONDS });
    },

    async listKeys(prefix) {
      const keys = new Set<string>();
      for await (const page of paginateListObjectsV2({ client }, { Bucket: bucketName, Prefix: prefix })) {
        for (const object of page.Contents ?? []) {
          if (object.Key) keys.add(object.Key);
        }
      }
      return keys;
    },

    async deleteObject(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucketName, Key: key }));
    },
  };
}
