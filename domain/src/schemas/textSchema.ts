import {z} from 'zod';

export interface Limits {
  min: number;
  max: number;
}

/** Counts Unicode code points, the unit of every length limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** A trimmed string within `limits`. Issue messages are written for the user. */
export function createTextSchema(limits: Limits): z.ZodString {
  const tooShortMessage =
    limits.min === 1
      ? 'Write something here first.'
      : `Write at least ${limits.min} characters.`;
  const tooLongMessage = `Keep this to ${limits.max.toLocaleString('en-US')} characters or fewer.`;
  return z
    .string()
    .trim()
    .refine(text => countCharacters(text) >= limits.min, tooShortMessage)
    .refine(text => countCharacters(text) <= limits.max, tooLongMessage);
}

/** Returns the first issue's message, or null when `value` is valid. */
export function getValidationMessage(
  schema: z.ZodType,
  value: unknown,
): string | null {
  return schema.safeParse(value).error?.issues[0].message ?? null;
}
