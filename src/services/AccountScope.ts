import type {DeviceServices} from '../device/DeviceServices';

/** The device services, bound to the signed-in account. */
export interface AccountScope extends DeviceServices {
  uid: string;
}

/** Has no `uid` before sign-in. */
export interface RequestScope extends DeviceServices {
  uid?: string;
}
