import {hasErrorCode} from '@sotto/domain/errors';
import type {SafetyResult} from '@sotto/domain/safety';

/** The verdict behind a failed call, or null when it failed for another reason. */
export function getSafetyResult(error: unknown): SafetyResult | null {
  if (
    !hasErrorCode(error, 'content-refused', 'confirmation-required') ||
    error.details.safetyCategory === undefined
  ) {
    return null;
  }
  return {
    verdict: error.code === 'content-refused' ? 'refuse' : 'confirm',
    safetyCategory: error.details.safetyCategory,
  };
}
