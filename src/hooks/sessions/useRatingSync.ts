import {hasErrorCode} from '@sotto/domain/errors';
import {rateSessionContract} from '@sotto/domain/sessions';
import {useCallback, useRef} from 'react';

import {callFunction} from '../../services/server/callFunction';
import {sessionsSlice} from '../../store/sessions/sessionsSlice';
import {useAppSelector, useAppStore} from '../../store/typedHooks';
import {useAccountScope} from '../useAccountScope';
import {useForegroundEffect} from '../useForegroundEffect';
import {useIsOnline} from '../useIsOnline';

/** Sends queued tapping ratings, one request at a time so that the latest rating arrives last. */
export function useRatingSync(): void {
  const scope = useAccountScope();
  const store = useAppStore();
  const isOnline = useIsOnline();
  const queuedRatings = useAppSelector(state => state.sessions.queuedRatings);
  const lastSyncRef = useRef(Promise.resolve());

  useForegroundEffect(
    useCallback(() => {
      async function sendQueuedRatings(): Promise<void> {
        for (const ratings of Object.values(
          store.getState().sessions.queuedRatings,
        )) {
          const isSettled = await callFunction(
            scope,
            rateSessionContract,
            ratings,
          ).then(
            () => true,
            error => hasErrorCode(error, 'not-found'),
          );
          if (isSettled) {
            store.dispatch(sessionsSlice.actions.dequeueRatings(ratings));
          }
        }
      }
      if (isOnline && Object.keys(queuedRatings).length > 0) {
        lastSyncRef.current = lastSyncRef.current.then(sendQueuedRatings);
      }
    }, [scope, store, isOnline, queuedRatings]),
  );
}
