import { createHash } from 'node:crypto';

export const PHOTO_BYTE_LENGTH = 240_000;
/** Photographs of cars at 480 px have about 11.4% of their size at 1600 px. */
export const THUMBNAIL_BYTE_LENGTH = 27_500;

/** Expands the text content of an in-memory photo file to unique bytes of a real file's size. */
export function expandToBytes(content) {
  const outputLength = content.startsWith('thumbnail') ? THUMBNAIL_BYTE_LENGTH : PHOTO_BYTE_LENGTH;
  return createHash('shake256', { outputLength }).update(content).digest();
}
