import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';

import type {Network} from './network';

/**
 * Firestore detects connectivity only in a browser. Without this, its listeners would stay
 * in backoff for up to a minute after a phone has reconnected.
 */
export function syncFirestoreNetwork(
  firestore: Firestore,
  network: Network,
): void {
  let isEnabled = true;
  function applyNetworkState(): void {
    if (network.isOnline() !== isEnabled) {
      isEnabled = network.isOnline();
      const setNetwork = isEnabled ? enableNetwork : disableNetwork;
      setNetwork(firestore);
    }
  }
  applyNetworkState();
  network.onChange(applyNetworkState);
}
