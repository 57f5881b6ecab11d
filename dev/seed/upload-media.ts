import type { SignedUpload } from '@lotmark/functions/src/media/media-bucket';

export async function uploadMedia({ uploadUrl, headers }: SignedUpload, bytes: Uint8Array): Promise<void> {
  const response = await fetch(uploadUrl, { method: 'PUT', headers, body: new Uint8Array(bytes) });
  if (!response.ok) throw new Error(`PUT ${new URL(uploadUrl).pathname} returned status ${response.status}`);
}
