import type { ImageSize } from './photo-file-store';

/** Scales down to `maxLongSidePx` on the long side and keeps the aspect ratio. Never scales up. */
export function fitImageSize({ width, height }: ImageSize, maxLongSidePx: number): ImageSize {
  const scale = Math.min(1, maxLongSidePx / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
