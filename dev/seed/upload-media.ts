import type { CallFunction } from '@lotmark/domain';

export async function uploadMedia(callFunction: CallFunction, key: string, bytes: Uint8Array): Promise<void> {
  const { uploadUrl, headers } = await callFunction('createUploadUrl', { key, byteLength: bytes.byteLength });
  const response = await fetch(uploadUrl, { method: 'PUT', headers, body: new Uint8Array(bytes) });
  if (!response.ok) throw new Error(`Upload of ${key} returned status ${response.status}`);
}
