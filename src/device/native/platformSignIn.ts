import type {PlatformSignIn} from '../platformSignIn';

export function createNativePlatformSignIn(): PlatformSignIn {
  return {};
}
