import {createContext} from 'react';

import type {DeviceServices} from '../device/DeviceServices';
import {useRequiredContext} from './useRequiredContext';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext, 'DeviceServicesContext');
}
