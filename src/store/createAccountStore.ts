import {
  combineSlices,
  configureStore,
  type EnhancedStore,
} from '@reduxjs/toolkit';
import {type Persistor, persistReducer, persistStore} from 'redux-persist';

import type {AccountScope} from '../services/AccountScope';
import {getCacheKey} from '../services/storage/accountPaths';
import {accountSlice} from './account/accountSlice';
import {capsulesSlice} from './capsules/capsulesSlice';
import {catalogSlice} from './catalog/catalogSlice';
import {playerSlice} from './player/playerSlice';
import {practiceSlice} from './practice/practiceSlice';
import {remindersSlice} from './reminders/remindersSlice';
import {sessionsSlice} from './sessions/sessionsSlice';

// A change to the shape of any slice needs a new version and a `migrate` step.
const FORMAT_VERSION = 1;

export const rootReducer = combineSlices(
  accountSlice,
  capsulesSlice,
  catalogSlice,
  playerSlice,
  practiceSlice,
  remindersSlice,
  sessionsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

interface AccountStore {
  store: EnhancedStore<RootState>;
  persistor: Persistor;
}

/** The whole state is one stored value, which Android limits to about 2 MB: keep to preferences and summaries. */
export function createAccountStore({uid, storage}: AccountScope): AccountStore {
  const persistConfig = {
    key: getCacheKey(uid, 'store'),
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
