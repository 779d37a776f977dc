import {AppError} from '@sotto/domain/errors';
import type {SafetyResult} from '@sotto/domain/safety';

/** `isConfirmed` accepts the verdict `confirm`. It never overrides a refusal. */
export function assertContentAllowed(
  {
    verdict,
    safetyCategory,
    lineIndex,
  }: SafetyResult & {lineIndex?: number | null},
  isConfirmed: boolean,
): void {
  if (verdict === 'refuse' || (verdict === 'confirm' && !isConfirmed)) {
    throw new AppError(
      verdict === 'refuse' ? 'content-refused' : 'confirmation-required',
      `Screening gave verdict=${verdict}`,
      {safetyCategory, lineIndex: lineIndex ?? undefined},
    );
  }
}
