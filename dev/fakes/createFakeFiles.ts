import type {Files} from '../../src/device/files';

export function createFakeFiles(): Files {
  return {};
}
