import {AppError} from '@sotto/domain/errors';
import type {CallableContract, ParsedRequest} from '@sotto/domain/schemas';

/** Above the 8,400 values of the largest script. */
const MAX_VALUE_COUNT = 10_000;

function countValues(value: unknown): number {
  return typeof value === 'object' && value !== null
    ? Object.values(value).reduce<number>(
        (count, child) => count + countValues(child),
        1,
      )
    : 1;
}

/** The error names the invalid field, and never quotes its value. */
export function parseRequest<Contract extends CallableContract>(
  contract: Contract,
  data: unknown,
): ParsedRequest<Contract> {
  // zod collects an issue for every item of a list before it checks the length, which can exhaust memory.
  const valueCount = countValues(data);
  if (valueCount > MAX_VALUE_COUNT) {
    throw new AppError(
      'invalid-input',
      `${contract.name}: valueCount=${valueCount} exceeds MAX_VALUE_COUNT=${MAX_VALUE_COUNT}`,
    );
  }
  const result = contract.requestSchema.safeParse(data);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new AppError(
      'invalid-input',
      `${contract.name}: field "${issue.path.join('.')}" failed with ${issue.code}`,
    );
  }
  return result.data as ParsedRequest<Contract>;
}
