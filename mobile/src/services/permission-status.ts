/** `undetermined` means that the system prompt can still be shown; `denied` requires Settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
