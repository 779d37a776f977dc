import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_MIX_SETTINGS, type MixSettings} from '@sotto/domain/playback';

interface PlayerState {
  mixSettings: MixSettings;
  hasTappingHaptics: boolean;
}

const initialState: PlayerState = {
  mixSettings: DEFAULT_MIX_SETTINGS,
  hasTappingHaptics: true,
};

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    updateMixSettings(state, action: PayloadAction<Partial<MixSettings>>) {
      Object.assign(state.mixSettings, action.payload);
    },
    setHasTappingHaptics(state, action: PayloadAction<boolean>) {
      state.hasTappingHaptics = action.payload;
    },
  },
});
