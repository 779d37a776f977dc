import type {Sharing} from '../../src/device/sharing';

export function createFakeSharing(): Sharing {
  return {};
}
