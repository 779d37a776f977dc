import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LibraryItem, ResetClip} from '@sotto/domain/catalog';
import type {LiveEvent} from '@sotto/domain/live';
import type {MusicTrack} from '@sotto/domain/music';
import type {StockVoice} from '@sotto/domain/voices';

/** An optional list is undefined until it has been read. */
interface CatalogState {
  voices: StockVoice[];
  musicTracks: MusicTrack[];
  libraryItems?: LibraryItem[];
  favouriteIds: string[];
  resetClips?: ResetClip[];
  lastResetClipId: string | null;
  liveEvents?: LiveEvent[];
  /** Server time minus device time, as last measured. */
  clockOffsetMs: number;
}

const initialState: CatalogState = {
  voices: [],
  musicTracks: [],
  favouriteIds: [],
  lastResetClipId: null,
  clockOffsetMs: 0,
};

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
    setLibraryItems(state, action: PayloadAction<LibraryItem[]>) {
      state.libraryItems = action.payload;
    },
    setFavourites(state, action: PayloadAction<{id: string}[]>) {
      state.favouriteIds = action.payload.map(favourite => favourite.id);
    },
    setResetClips(state, action: PayloadAction<ResetClip[]>) {
      state.resetClips = action.payload;
    },
    setLastResetClipId(state, action: PayloadAction<string>) {
      state.lastResetClipId = action.payload;
    },
    setLiveEvents(state, action: PayloadAction<LiveEvent[]>) {
      state.liveEvents = action.payload;
    },
    setClockOffsetMs(state, action: PayloadAction<number>) {
      state.clockOffsetMs = action.payload;
    },
  },
});
