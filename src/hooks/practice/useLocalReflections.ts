import {mergeReflections, type Reflection} from '@sotto/domain/practice';
import {useEffect, useState} from 'react';

import {
  type QueuedItem,
  readQueuedItems,
} from '../../services/practice/practiceQueue';
import {useAppSelector} from '../../store/typedHooks';
import {useAccountScope} from '../useAccountScope';

interface LocalReflections {
  /** The recent and the queued reflections, newest first. */
  reflections: Reflection[];
  queuedIds: string[];
  isLoaded: boolean;
}

/** The reflections that are available offline. */
export function useLocalReflections(): LocalReflections {
  const scope = useAccountScope();
  const recentReflections = useAppSelector(
    state => state.practice.recentReflections,
  );
  const queueSummary = useAppSelector(state => state.practice.queuedItems);
  const [queuedReflections, setQueuedReflections] = useState<Reflection[]>();

  useEffect(() => {
    let isCurrent = true;
    readQueuedItems(scope)
      .catch((): QueuedItem[] => [])
      .then(items => {
        if (isCurrent) {
          setQueuedReflections(
            items.filter(item => item.kind === 'reflection'),
          );
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [scope, queueSummary]);

  return {
    reflections: mergeReflections(recentReflections, queuedReflections ?? []),
    queuedIds: queuedReflections?.map(({id}) => id) ?? [],
    isLoaded: queuedReflections !== undefined,
  };
}
