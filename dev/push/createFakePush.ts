import type {Push} from '../../src/device/push';

export function createFakePush(): Push {
  return {};
}
