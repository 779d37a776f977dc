import {AppError} from '@sotto/domain/errors';
import type {SafetyResult} from '@sotto/domain/safety';

type ScreeningResult = SafetyResult & {lineIndex?: number | null};

export function createContentError({
  verdict,
  safetyCategory,
  lineIndex,
}: ScreeningResult): AppError {
  return new AppError(
    verdict === 'refuse' ? 'content-refused' : 'confirmation-required',
    `Screening gave verdict=${verdict}`,
    {
      safetyCategory: safetyCategory ?? undefined,
      lineIndex: lineIndex ?? undefined,
    },
  );
}

/** `isConfirmed` accepts the verdict `confirm`. It never overrides a refusal. */
export function assertContentAllowed(
  result: ScreeningResult,
  isConfirmed: boolean,
): void {
  const {verdict} = result;
  if (verdict === 'refuse' || (verdict === 'confirm' && !isConfirmed)) {
    throw createContentError(result);
  }
}
