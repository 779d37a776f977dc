import {
  combineReducers,
  configureStore,
  type EnhancedStore,
} from '@reduxjs/toolkit';
import {type Persistor, persistReducer, persistStore} from 'redux-persist';

import type {AccountScope} from '../services/AccountScope';
import {getAccountKey} from '../services/storage/storedValue';
import {capsuleReducers} from './capsule/reducers';
import {catalogReducers} from './catalog/reducers';
import {playerReducers} from './player/reducers';
import {practiceReducers} from './practice/reducers';
import {accountSlice} from './account/accountSlice';

// A change to the shape of any slice needs a new version and a `migrate` step.
const FORMAT_VERSION = 1;

export const rootReducer = combineReducers({
  account: accountSlice.reducer,
  ...capsuleReducers,
  ...catalogReducers,
  ...playerReducers,
  ...practiceReducers,
});

export type RootState = ReturnType<typeof rootReducer>;

interface AccountStore {
  store: EnhancedStore<RootState>;
  persistor: Persistor;
}

/** The whole state is one stored value, which Android limits to about 2 MB: keep to preferences and summaries. */
export function createAccountStore({uid, storage}: AccountScope): AccountStore {
  const persistConfig = {
    key: getAccountKey(uid, 'store'),
    keyPrefix: '',
    version: FORMAT_VERSION,
    storage,
    // After a timeout redux-persist would start empty and overwrite the stored state.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // redux-persist's own actions carry functions.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({serializableCheck: false, immutableCheck: false}),
  });
  return {store, persistor: persistStore(store)};
}
