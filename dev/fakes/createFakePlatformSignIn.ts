import type {PlatformSignIn} from '../../src/device/platformSignIn';

export function createFakePlatformSignIn(): PlatformSignIn {
  return {};
}
