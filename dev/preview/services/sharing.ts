import type {Sharing} from '../../../src/device/sharing';

export function createPreviewSharing(): Sharing {
  return {};
}
