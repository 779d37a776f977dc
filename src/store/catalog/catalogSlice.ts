import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {MusicTrack} from '@sotto/domain/music';
import type {StockVoice} from '@sotto/domain/voices';

interface CatalogState {
  voices: StockVoice[];
  musicTracks: MusicTrack[];
}

const initialState: CatalogState = {voices: [], musicTracks: []};

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    setVoices(state, action: PayloadAction<StockVoice[]>) {
      state.voices = action.payload;
    },
    setMusicTracks(state, action: PayloadAction<MusicTrack[]>) {
      state.musicTracks = action.payload;
    },
  },
});
