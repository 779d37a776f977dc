import {useAppSelector} from '../../store/typedHooks';

/** How many reflections and completed tasks have not reached the server. */
export function useQueuedItemCount(): number {
  return useAppSelector(state => state.practice.queuedItems.length);
}
