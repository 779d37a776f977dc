import {useEffect} from 'react';

import {useToast} from './useToast';

/** Shows `message` each time that it changes to a string. */
export function useErrorToast(message: string | null): void {
  const {showErrorToast} = useToast();
  useEffect(() => {
    if (message !== null) {
      showErrorToast(message);
    }
  }, [message, showErrorToast]);
}
