import NetInfo from '@react-native-community/netinfo';

import type {Network} from '../network';

export function createNativeNetwork(): Network {
  let isOnline = true;
  // Registered first, so isOnline is current when later listeners run.
  NetInfo.addEventListener(state => {
    isOnline = state.isConnected !== false;
  });
  return {
    isOnline: () => isOnline,
    onChange: listener => NetInfo.addEventListener(() => listener()),
  };
}
