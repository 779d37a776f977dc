import type {Widget} from '../widget';

export function createNativeWidget(): Widget {
  return {};
}
