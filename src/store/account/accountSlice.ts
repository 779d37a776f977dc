import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Balance} from '@sotto/domain/credits';
import type {Entitlement} from '@sotto/domain/entitlement';
import type {Affirmation, Profile} from '@sotto/domain/profile';

/** A document is undefined until it has been read, and null when it does not exist. */
interface AccountState {
  profile?: Profile | null;
  entitlement?: Entitlement | null;
  balance?: Balance | null;
  affirmations: Affirmation[];
}

const initialState: AccountState = {affirmations: []};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setProfile(state, action: PayloadAction<Profile | null>) {
      state.profile = action.payload;
    },
    setEntitlement(state, action: PayloadAction<Entitlement | null>) {
      state.entitlement = action.payload;
    },
    setBalance(state, action: PayloadAction<Balance | null>) {
      state.balance = action.payload;
    },
    setAffirmations(state, action: PayloadAction<Affirmation[]>) {
      state.affirmations = action.payload;
    },
  },
  selectors: {
    selectIsLoaded: state =>
      ![state.profile, state.entitlement, state.balance].includes(undefined),
  },
});
