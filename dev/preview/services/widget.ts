import type {Widget} from '../../../src/device/widget';

export function createPreviewWidget(): Widget {
  return {};
}
