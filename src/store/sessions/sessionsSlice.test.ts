import type {UnknownAction} from '@reduxjs/toolkit';

import {createSessionSummary} from '../../../dev/testing/app/createSessionSummary';
import {sessionsSlice} from './sessionsSlice';

const {setRecentSessions, unsaveAllSessions, queueRatings, dequeueRatings} =
  sessionsSlice.actions;

const READY_SESSION = createSessionSummary();

function reduceActions(...actions: UnknownAction[]) {
  return actions.reduce(sessionsSlice.reducer, sessionsSlice.getInitialState());
}

test('a ready session stays listed after it leaves the newest page', () => {
  const sessions = reduceActions(
    setRecentSessions([READY_SESSION]),
    setRecentSessions([]),
  );

  expect(sessionsSlice.selectors.selectStoredSessions({sessions})).toEqual([
    READY_SESSION,
  ]);
});

test('a cleared download is not saved again by the next snapshot', () => {
  const state = reduceActions(
    setRecentSessions([READY_SESSION]),
    unsaveAllSessions(),
    setRecentSessions([READY_SESSION]),
  );

  expect(state.savedSessions).toEqual({});
});

test('a rating that changes while it is being sent stays queued', () => {
  const sentRatings = {sessionId: 'session-1', ratingBefore: 7, ratingAfter: 4};

  const state = reduceActions(
    queueRatings({...sentRatings, ratingAfter: 3}),
    dequeueRatings(sentRatings),
  );

  expect(state.queuedRatings['session-1'].ratingAfter).toBe(3);
});

test('a saved session beyond the newest page takes a new title', () => {
  const state = reduceActions(
    sessionsSlice.actions.saveSession(READY_SESSION),
    sessionsSlice.actions.renameSavedSession({
      id: READY_SESSION.id,
      title: 'Renamed',
    }),
  );

  expect(state.savedSessions[READY_SESSION.id].title).toBe('Renamed');
});
