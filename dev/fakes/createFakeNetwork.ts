import type {Network} from '../../src/device/network';
import type {DevSetting} from './DevSetting';

export const NETWORK_STATES = ['online', 'offline'] as const;
export type NetworkState = (typeof NETWORK_STATES)[number];

export function createFakeNetwork(state: DevSetting<NetworkState>): Network {
  return {
    isOnline: () => state.getValue() === 'online',
    onChange: state.onChange,
  };
}
