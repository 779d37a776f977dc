import type {Clock} from '../../src/device/clock';
import type {Permissions} from '../../src/device/permissions';
import type {Push} from '../../src/device/push';

export function createFakePush(_clock: Clock, _permissions: Permissions): Push {
  return {};
}
