import {renderAsync, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createTestServices} from '../../dev/testing/app/createTestServices';
import {flushPromises} from '../../dev/testing/app/interactions';
import {listAccountActions} from '../../dev/testing/app/renderInAccount';
import {App} from '../App';
import {DEVICE_KEYS} from '../services/account/deviceKeys';
import {writeStoredValue} from '../services/storage/storedValue';
import {createAccountStore} from '../store/createAccountStore';

test('a cold start opens Home from the stored account before Auth has answered', async () => {
  const services = createTestServices();
  const {store, persistor} = createAccountStore(services);
  await flushPromises();
  listAccountActions({balance: 26}).forEach(action => store.dispatch(action));
  await persistor.flush();
  await writeStoredValue(services.storage, DEVICE_KEYS.lastUid, services.uid);
  jest
    .spyOn(services.firebase.auth, 'onAuthStateChanged')
    .mockReturnValue(jest.fn());
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);

  await renderAsync(<App services={services} />);

  expect(await screen.findByText('26 credits')).toBeOnTheScreen();
});
