import type {LocalDate} from '@sotto/domain/schemas';
import {countDaysBetween} from '@sotto/domain/time';
import prompts from './prompts.json';

const ROTATION_START_DATE = '1970-01-01';

export const EVENING_PROMPTS: readonly string[] = prompts;

/** A fixed rotation, so the prompt is known offline and returns only after all the others. */
export function getEveningPrompt(date: LocalDate): string {
  const dayIndex = Math.abs(countDaysBetween(ROTATION_START_DATE, date));
  return EVENING_PROMPTS[dayIndex % EVENING_PROMPTS.length];
}
