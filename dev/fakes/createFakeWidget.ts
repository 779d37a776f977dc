import type {Widget} from '../../src/device/widget';

export function createFakeWidget(): Widget {
  return {};
}
