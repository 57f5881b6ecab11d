/** `undetermined` means that the system prompt can still be shown; `denied` requires Settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export function toPermissionStatus(response: { granted: boolean; canAskAgain: boolean }): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
