import {z} from 'zod';

const SURROGATE_PAIR_OR_HALF =
  /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

export interface Limits {
  min: number;
  max: number;
}

/** Counts Unicode code points, the unit of every length limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** A cut or a paste can leave half of an emoji. It has no UTF-8 form, so Firestore cannot store it. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_HALF, match =>
    match.length === 2 ? match : REPLACEMENT_CHARACTER,
  );
}

/** A code point has at most two code units, so a huge text is refused without counting. */
function fitsLength(text: string, maxLength: number): boolean {
  return text.length <= 2 * maxLength && countCharacters(text) <= maxLength;
}

/** A trimmed string within `limits`. Issue messages are written for the user. */
export function createTextSchema(limits: Limits): z.ZodString {
  const tooShortMessage =
    limits.min === 1
      ? 'Write something here first.'
      : `Write at least ${limits.min} characters.`;
  // Deferred, because the first toLocaleString loads locale data, which would slow every cold start.
  const getTooLongMessage = (): string =>
    `Keep this to ${limits.max.toLocaleString('en-US')} characters or fewer.`;
  return z
    .string()
    .trim()
    .overwrite(replaceLoneSurrogates)
    .refine(text => fitsLength(text, limits.max), {
      error: getTooLongMessage,
      abort: true,
    })
    .refine(text => countCharacters(text) >= limits.min, tooShortMessage);
}

/** Returns the first issue's message, or null when `value` is valid. */
export function getValidationMessage(
  schema: z.ZodType,
  value: unknown,
): string | null {
  return schema.safeParse(value).error?.issues[0].message ?? null;
}
