import {useMemo} from 'react';

import {
  enqueueItem,
  type QueuedItem,
  readQueuedItems,
} from '../../services/practice/practiceQueue';
import {practiceSlice} from '../../store/practice/practiceSlice';
import {useAppDispatch} from '../../store/typedHooks';
import {useAccountScope} from '../useAccountScope';

interface PracticeQueue {
  /** All practice goes through the queue, online too. Resolves once `item` is stored on the device. */
  addItem(item: QueuedItem): Promise<void>;
  /** Copies the stored queue's summary into the store. */
  reloadSummary(): Promise<void>;
}

export function usePracticeQueue(): PracticeQueue {
  const scope = useAccountScope();
  const dispatch = useAppDispatch();
  return useMemo(() => {
    async function reloadSummary(): Promise<void> {
      const items = await readQueuedItems(scope);
      dispatch(practiceSlice.actions.setQueuedItems(items));
    }
    async function addItem(item: QueuedItem): Promise<void> {
      await enqueueItem(scope, item);
      await reloadSummary();
    }
    return {addItem, reloadSummary};
  }, [scope, dispatch]);
}
