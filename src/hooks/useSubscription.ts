import {useCallback, useEffect, useState} from 'react';

import type {Unsubscribe} from '../device/subscription';
import {getErrorMessage} from '../services/errors/getErrorMessage';
import {addAppStateListener} from '../services/addAppStateListener';
import type {Observer} from '../services/server/listeners';

export interface Resource<Data> {
  /** Undefined until the server first answers. */
  data: Data | undefined;
  errorMessage: string | null;
  retry(): void;
}

/** `subscribe` must be memoized. When it changes, the previous data stays until new data arrives. */
export function useSubscription<Data>(
  subscribe: (observer: Observer<Data>) => Unsubscribe,
): Resource<Data> {
  const [data, setData] = useState<Data>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    setErrorMessage(null);
    return subscribe({
      onData: setData,
      onError: error => setErrorMessage(getErrorMessage(error)),
    });
  }, [subscribe, retryCount]);

  const retry = useCallback(() => setRetryCount(count => count + 1), []);
  // An error ends a Firestore listener, and one that runs in the background has no retry button.
  useEffect(() => {
    if (errorMessage !== null) {
      return addAppStateListener('active', retry);
    }
  }, [errorMessage, retry]);

  return {data, errorMessage, retry};
}
