export interface Connectivity {
  /** Calls `listener` with the current state and at each change. Returns unsubscribe. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
