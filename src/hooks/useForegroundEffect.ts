import {useEffect} from 'react';

import {ignoreFailure} from '../services/errors/ignoreFailure';
import {addAppStateListener} from '../services/addAppStateListener';

/**
 * Runs `effect` on mount, when it changes, and whenever the app returns to the foreground,
 * so the next run repeats one that rejects. `signal` aborts when `effect` changes or unmounts.
 */
export function useForegroundEffect(
  effect: (signal: AbortSignal) => Promise<void> | void,
): void {
  useEffect(() => {
    const abortController = new AbortController();
    function runEffect(): void {
      effect(abortController.signal)?.catch(ignoreFailure);
    }
    runEffect();
    const unsubscribe = addAppStateListener('active', runEffect);
    return () => {
      unsubscribe();
      abortController.abort();
    };
  }, [effect]);
}
