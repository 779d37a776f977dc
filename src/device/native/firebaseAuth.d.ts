import type {Persistence, ReactNativeAsyncStorage} from 'firebase/auth';

// Present in the package's React Native build, but missing from its public typings.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
