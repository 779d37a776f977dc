import type {Files} from '../../../src/device/files';

export function createPreviewFiles(): Files {
  return {};
}
