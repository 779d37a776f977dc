import {z} from 'zod';

import {
  createTextSchema,
  type LocalDate,
  localDateSchema,
  timestampSchema,
} from '../schemas';
import {addYears, localTimeSchema, timezoneSchema} from '../time';

export const ADULT_AGE_YEARS = 18;
export const FOCUS_LIMITS = {min: 10, max: 500};

export const focusSchema = createTextSchema(FOCUS_LIMITS);

/** users/{uid} */
export const profileSchema = z.object({
  birthDate: localDateSchema,
  focus: z.string(),
  // A phone can report a zone that is newer than our zone data; that must not lock the account.
  timezone: timezoneSchema.catch('UTC'),
  /** The daily practice reminder. Null turns it off. */
  reminderTime: localTimeSchema.nullable(),
  reflectionReminderTime: localTimeSchema.nullable(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export function isAdult(birthDate: LocalDate, today: LocalDate): boolean {
  return birthDate <= addYears(today, -ADULT_AGE_YEARS);
}
