import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  Enrollment,
  ProgramDayKey,
  Reflection,
  Streak,
} from '@sotto/domain/practice';
import type {LocalDate} from '@sotto/domain/schemas';

/** What the streak and the program need from a queued item. Its text stays under its own storage key. */
export interface QueuedItemSummary {
  date: LocalDate;
  programDay: ProgramDayKey | null;
}

/** A document is undefined until it has been read, and null when it does not exist. */
interface PracticeState {
  enrollment?: Enrollment | null;
  streak?: Streak | null;
  recentReflections?: Reflection[];
  queuedItems: QueuedItemSummary[];
  /** The listen day from which the user last started a session. */
  listeningDay: ProgramDayKey | null;
}

const initialState: PracticeState = {queuedItems: [], listeningDay: null};

export const practiceSlice = createSlice({
  name: 'practice',
  initialState,
  reducers: {
    setEnrollment(state, action: PayloadAction<Enrollment | null>) {
      state.enrollment = action.payload;
    },
    setStreak(state, action: PayloadAction<Streak | null>) {
      state.streak = action.payload;
    },
    setRecentReflections(state, action: PayloadAction<Reflection[]>) {
      state.recentReflections = action.payload;
    },
    setQueuedItems(state, action: PayloadAction<QueuedItemSummary[]>) {
      state.queuedItems = action.payload;
    },
    setListeningDay(state, action: PayloadAction<ProgramDayKey | null>) {
      state.listeningDay = action.payload;
    },
  },
});
