import type {Push} from '../../../src/device/push';

export function createPreviewPush(): Push {
  return {};
}
