import {getValidationMessage} from '@sotto/domain/schemas';
import {useState} from 'react';
import type {z} from 'zod';

interface Validation {
  /** Null until `validateValue` has failed. After that it follows the value. */
  message: string | null;
  validateValue(): boolean;
}

export function useValidation(schema: z.ZodType, value: unknown): Validation {
  const [hasFailed, setHasFailed] = useState(false);
  const message = getValidationMessage(schema, value);
  return {
    message: hasFailed ? message : null,
    validateValue() {
      setHasFailed(message !== null);
      return message === null;
    },
  };
}
