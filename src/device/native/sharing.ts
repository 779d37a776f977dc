import type {Sharing} from '../sharing';

export function createNativeSharing(): Sharing {
  return {};
}
