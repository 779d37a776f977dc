import type {Files} from '../files';

export function createNativeFiles(): Files {
  return {};
}
