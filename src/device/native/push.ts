import type {Push} from '../push';

export function createNativePush(): Push {
  return {};
}
