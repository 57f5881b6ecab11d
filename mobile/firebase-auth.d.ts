import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

declare module 'firebase/auth' {
  /** Exported by the package's React Native build, but missing from its public types. */
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
