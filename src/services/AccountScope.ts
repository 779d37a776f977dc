import type {DeviceServices} from '../device/DeviceServices';

/** The device services, bound to the signed-in account. */
export interface AccountScope extends DeviceServices {
  uid: string;
}
