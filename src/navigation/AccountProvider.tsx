import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';

import {DataExportProvider} from '../components/features/account/DataExportProvider';
import {PlaybackProvider} from '../components/features/player/PlaybackProvider';
import {AccountScopeContext} from '../hooks/useAccountScope';
import {useDeviceServices} from '../hooks/useDeviceServices';
import {createAccountStore} from '../store/createAccountStore';

export function AccountProvider({
  uid,
  children,
}: PropsWithChildren<{uid: string}>): ReactElement {
  const services = useDeviceServices();
  const [scope] = useState(() => ({...services, uid}));
  const [{store, persistor}] = useState(() => createAccountStore(scope));

  useEffect(() => {
    persistor.persist();
    // A late action must not write the store back after sign-out has removed it.
    return () => persistor.pause();
  }, [persistor]);

  return (
    <AccountScopeContext value={scope}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <PlaybackProvider>
            <DataExportProvider>{children}</DataExportProvider>
          </PlaybackProvider>
        </PersistGate>
      </Provider>
    </AccountScopeContext>
  );
}
