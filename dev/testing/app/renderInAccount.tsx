import {
  createNavigationContainerRef,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import {configureStore, type UnknownAction} from '@reduxjs/toolkit';
import type {EntitlementStatus} from '@sotto/domain/entitlement';
import {DAY_MS} from '@sotto/domain/time';
import {renderAsync} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';

import {DataExportProvider} from '../../../src/components/features/account/DataExportProvider';
import {PlaybackProvider} from '../../../src/components/features/player/PlaybackProvider';
import {ToastProvider} from '../../../src/components/ui';
import {AccountScopeContext} from '../../../src/hooks/useAccountScope';
import {DeviceServicesContext} from '../../../src/hooks/useDeviceServices';
import type {StackParamList} from '../../../src/navigation/routes';
import {accountSlice} from '../../../src/store/account/accountSlice';
import {rootReducer} from '../../../src/store/createAccountStore';
import {
  createTestServices,
  TEST_NOW_MS,
  type TestServices,
} from './createTestServices';

export interface RenderOptions {
  services?: TestServices;
  status?: EntitlementStatus;
  balance?: number;
  /** Dispatched before the first render, to fill the store. */
  actions?: UnknownAction[];
  initialState?: InitialState;
}

export function createEntitlementAction(status: EntitlementStatus) {
  return accountSlice.actions.setEntitlement({
    status,
    productId: 'sotto.monthly',
    periodEnd: TEST_NOW_MS + 7 * DAY_MS,
    storeTransactionId: 'test-transaction',
  });
}

export function listAccountActions({
  status = 'trial',
  balance = 30,
  actions = [],
}: RenderOptions) {
  const {setProfile, setBalance} = accountSlice.actions;
  return [
    setProfile({
      birthDate: '1990-04-12',
      focus: 'Trust my voice and say what I think at work.',
      timezone: 'UTC',
      reminderTime: null,
      reflectionReminderTime: null,
      createdAt: TEST_NOW_MS,
    }),
    createEntitlementAction(status),
    setBalance({credits: balance}),
    ...actions,
  ];
}

/** Renders `element` inside the providers of a signed-in account. */
export async function renderInAccount(
  element: ReactElement,
  options: RenderOptions = {},
) {
  const services = options.services ?? createTestServices();
  const store = configureStore({reducer: rootReducer});
  listAccountActions(options).forEach(action => store.dispatch(action));
  const navigation = createNavigationContainerRef<StackParamList>();
  await renderAsync(
    <DeviceServicesContext value={services}>
      <AccountScopeContext value={services}>
        <Provider store={store}>
          <GestureHandlerRootView>
            <ToastProvider>
              <PlaybackProvider>
                <DataExportProvider>
                  <NavigationContainer
                    ref={navigation}
                    initialState={options.initialState}>
                    {element}
                  </NavigationContainer>
                </DataExportProvider>
              </PlaybackProvider>
            </ToastProvider>
          </GestureHandlerRootView>
        </Provider>
      </AccountScopeContext>
    </DeviceServicesContext>,
  );
  return {services, store, navigation};
}
