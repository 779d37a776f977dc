import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';

import {
  createFakeNetwork,
  type NetworkState,
} from '../../dev/fakes/createFakeNetwork';
import {createDevSetting} from '../../dev/fakes/DevSetting';
import {syncFirestoreNetwork} from './syncFirestoreNetwork';

jest.mock('firebase/firestore', () => ({
  disableNetwork: jest.fn(),
  enableNetwork: jest.fn(),
}));

test('one reconnection restarts the streams once, however often the network reports', () => {
  const state = createDevSetting<NetworkState>('online');
  syncFirestoreNetwork({} as Firestore, createFakeNetwork(state));

  (['online', 'offline', 'offline', 'online', 'online'] as const).forEach(
    state.setValue,
  );

  expect(disableNetwork).toHaveBeenCalledTimes(1);
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});
