import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {
  type SessionSummary,
  type SessionTitle,
  summarizeSession,
} from '../../services/sessions/sessionSummary';

export interface Ratings {
  ratingBefore: number | null;
  ratingAfter: number | null;
}

type QueuedRatings = Ratings & {sessionId: string};

interface SessionsState {
  /** The newest page. */
  recentSessions: SessionSummary[];
  /** The sessions that are kept on this device, by id. */
  savedSessions: Record<string, SessionSummary>;
  /** Recent sessions whose download the user removed. They do not download again by themselves. */
  unsavedIds: string[];
  queuedRatings: Record<string, QueuedRatings>;
}

const initialState: SessionsState = {
  recentSessions: [],
  savedSessions: {},
  unsavedIds: [],
  queuedRatings: {},
};

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    setRecentSessions(
      state,
      {payload: sessions}: PayloadAction<SessionSummary[]>,
    ) {
      state.recentSessions = sessions;
      state.unsavedIds = state.unsavedIds.filter(id =>
        sessions.some(session => session.id === id),
      );
      for (const session of sessions) {
        if (
          session.status === 'ready' &&
          !state.unsavedIds.includes(session.id)
        ) {
          state.savedSessions[session.id] = session;
        }
      }
    },
    saveSession(state, {payload: session}: PayloadAction<SessionSummary>) {
      state.savedSessions[session.id] = summarizeSession(session);
      state.unsavedIds = state.unsavedIds.filter(id => id !== session.id);
    },
    /** No listener covers a saved session beyond the newest page. */
    renameSavedSession(
      state,
      {payload: {id, title}}: PayloadAction<SessionTitle>,
    ) {
      if (id in state.savedSessions) {
        state.savedSessions[id].title = title;
      }
    },
    unsaveSession(state, {payload: sessionId}: PayloadAction<string>) {
      delete state.savedSessions[sessionId];
      state.unsavedIds.push(sessionId);
    },
    unsaveAllSessions(state) {
      state.unsavedIds.push(...Object.keys(state.savedSessions));
      state.savedSessions = {};
    },
    queueRatings(state, {payload: ratings}: PayloadAction<QueuedRatings>) {
      state.queuedRatings[ratings.sessionId] = ratings;
    },
    /** Keeps an entry that has changed since `sentRatings` was read. */
    dequeueRatings(
      state,
      {payload: sentRatings}: PayloadAction<QueuedRatings>,
    ) {
      if (
        shallowEqual(state.queuedRatings[sentRatings.sessionId], sentRatings)
      ) {
        delete state.queuedRatings[sentRatings.sessionId];
      }
    },
  },
  selectors: {
    /** Every session that this device knows of, newest first. */
    selectStoredSessions: createSelector(
      [
        (state: SessionsState) => state.recentSessions,
        (state: SessionsState) => state.savedSessions,
      ],
      (recentSessions, savedSessions) =>
        [
          ...recentSessions.filter(({id}) => !(id in savedSessions)),
          ...Object.values(savedSessions),
        ].sort((first, second) => second.createdAt - first.createdAt),
    ),
  },
});
