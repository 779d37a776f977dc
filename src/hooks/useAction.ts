import type {AppError} from '@sotto/domain/errors';
import {useRef, useState} from 'react';

import {convertToAppError} from '../services/errors/convertToAppError';
import {getErrorMessage} from '../services/errors/getErrorMessage';

export interface Action<Arguments extends unknown[] = []> {
  /** Never rejects. A call made while one is pending is ignored. */
  run(...actionArguments: Arguments): Promise<void>;
  isPending: boolean;
  error: AppError | null;
  errorMessage: string | null;
  clearError(): void;
}

/** Tracks the progress and the failure of something that the user starts. */
export function useAction<Arguments extends unknown[]>(
  performAction: (...actionArguments: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<AppError | null>(null);
  // State lags a render behind, which is too late for a double tap.
  const isPendingRef = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await performAction(...actionArguments);
    } catch (actionError) {
      setError(convertToAppError(actionError));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {
    run: runAction,
    isPending,
    error,
    errorMessage: error && getErrorMessage(error),
    clearError: () => setError(null),
  };
}
