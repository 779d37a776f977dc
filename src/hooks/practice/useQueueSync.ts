import {SECOND_MS} from '@sotto/domain/time';
import {useCallback, useEffect, useRef} from 'react';

import {getErrorMessage} from '../../services/errors/getErrorMessage';
import {flushQueue} from '../../services/practice/practiceQueue';
import {sendQueuedItem} from '../../services/practice/sendQueuedItem';
import {practiceSlice} from '../../store/practice/practiceSlice';
import {useAppDispatch, useAppSelector} from '../../store/typedHooks';
import {useAccountScope} from '../useAccountScope';
import {useForegroundEffect} from '../useForegroundEffect';
import {useIsOnline} from '../useIsOnline';
import {useToast} from '../useToast';
import {useToday} from '../useToday';
import {usePracticeQueue} from './usePracticeQueue';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Sends queued practice whenever there is a connection. */
export function useQueueSync(): void {
  const {showErrorToast} = useToast();
  const scope = useAccountScope();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const today = useToday();
  const {reloadSummary} = usePracticeQueue();
  const queuedItems = useAppSelector(state => state.practice.queuedItems);
  const lastFlushRef = useRef(Promise.resolve());

  const sendItems = useCallback(async () => {
    const {removedCount} = await flushQueue(scope, {
      async sendItem(item) {
        await sendQueuedItem(scope, item);
        dispatch(practiceSlice.actions.applySentItem({item, today}));
      },
      onTaskRefused: error => showErrorToast(getErrorMessage(error)),
    });
    if (removedCount > 0) {
      await reloadSummary();
    }
  }, [scope, dispatch, today, reloadSummary, showErrorToast]);

  useForegroundEffect(reloadSummary);

  useEffect(() => {
    if (!isOnline || queuedItems.length === 0) {
      return;
    }
    // Flushes run one after another, so no item is in flight twice.
    function scheduleFlush(): void {
      lastFlushRef.current = lastFlushRef.current
        .then(sendItems)
        .catch(error => showErrorToast(getErrorMessage(error)));
    }
    scheduleFlush();
    const timer = setInterval(scheduleFlush, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, queuedItems, sendItems, showErrorToast]);
}
