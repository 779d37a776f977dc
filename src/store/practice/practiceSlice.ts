import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  addCompletedDay,
  addPracticeDate,
  EMPTY_STREAK,
  type Enrollment,
  mergeReflections,
  type Reflection,
  type Streak,
} from '@sotto/domain/practice';
import type {LocalDate} from '@sotto/domain/schemas';

import type {QueuedItem} from '../../services/practice/practiceQueue';

/** What the streak and the program need from a queued item. Its text stays under its own storage key. */
type QueuedItemSummary = Pick<QueuedItem, 'date' | 'programDay'>;

/** The listen day from whose screen a session was started, and when. */
interface ListenChoice {
  dayNumber: number;
  date: LocalDate;
}

/** A document is undefined until it has been read, and null when it does not exist. */
interface PracticeState {
  enrollment?: Enrollment | null;
  streak?: Streak | null;
  recentReflections: Reflection[];
  queuedItems: QueuedItemSummary[];
  listenChoice: ListenChoice | null;
}

const initialState: PracticeState = {
  recentReflections: [],
  queuedItems: [],
  listenChoice: null,
};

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
      state.queuedItems = action.payload.map(({date, programDay}) => ({
        date,
        programDay,
      }));
    },
    /** After a reconnection, listeners can lag behind a call by up to a minute. */
    applySentItem(
      state,
      {
        payload: {item, today},
      }: PayloadAction<{item: QueuedItem; today: LocalDate}>,
    ) {
      state.streak = addPracticeDate(
        state.streak ?? EMPTY_STREAK,
        item.date,
        today,
      );
      if (state.enrollment && item.programDay) {
        state.enrollment = addCompletedDay(
          state.enrollment,
          item.programDay,
          item.date,
        );
      }
      if (item.kind === 'reflection') {
        state.recentReflections = mergeReflections(state.recentReflections, [
          item,
        ]);
      }
    },
    setListenChoice(state, action: PayloadAction<ListenChoice>) {
      state.listenChoice = action.payload;
    },
  },
});
