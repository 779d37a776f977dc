import {useEffect, useState} from 'react';

import {callDevAction} from '../../fakes/callDevAction';
import {LAUNCHER_URL} from '../settings';

const POLL_INTERVAL_MS = 1000;

/** The latest result of a read-only dev action, or null while the launcher does not answer. */
export function usePolledAction<Result>(actionName: string): Result | null {
  const [result, setResult] = useState<Result | null>(null);
  useEffect(() => {
    function updateResult(): void {
      callDevAction<Result>(LAUNCHER_URL, actionName).then(setResult, () =>
        setResult(null),
      );
    }
    updateResult();
    const timer = setInterval(updateResult, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [actionName]);
  return result;
}
