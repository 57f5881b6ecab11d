import { listMediaKeys } from '@lotmark/domain';

import { uploadMedia } from '../../../dev/seed/upload-media';
import { buildInspection } from '../factories/inspection';

/** The server never decodes a photo, so the JPEG start and end markers suffice. */
export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export async function uploadKey(agent, key, bytes = PHOTO_BYTES) {
  await uploadMedia(await agent.call('createUploadUrl', { key, byteLength: bytes.byteLength }), bytes);
}

/** `buildInspection(overrides)` for an Inspecting `job`, with `photoBytes` stored as every photo and thumbnail. */
export async function uploadInspection(agent, job, overrides = {}, photoBytes = PHOTO_BYTES) {
  const inspection = buildInspection({ jobId: job.id, ...overrides });
  const keys = inspection.photos.flatMap((photo) => listMediaKeys(photo.key));

  for (const key of keys) await uploadKey(agent, key, photoBytes);
  return inspection;
}

/** Returns the stored bytes, or null if the bucket has no such key. */
export async function downloadKey(session, key) {
  const { urlsByKey } = await session.call('getDownloadUrls', { keys: [key] });
  const response = await fetch(urlsByKey[key]);

  if (response.status === 404) return null;
  if (!response.ok) throw new Error(`GET ${key} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
