import type {PlatformSignIn} from '../../../src/device/platformSignIn';

export function createPreviewPlatformSignIn(): PlatformSignIn {
  return {};
}
