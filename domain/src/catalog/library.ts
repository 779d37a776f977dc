import moment from 'moment-timezone';
import {z} from 'zod';

import {foldLatinText} from '../pacing';
import type {EpochMs} from '../schemas';
import {isSleepFormat, MODALITY_LABELS} from '../scripts';
import {stockVoiceIdSchema} from '../voices';
import {catalogItemSchema} from './catalogItem';

/** A calendar month as YYYY-MM. */
export type Month = string;

const MONTH_FORMAT = 'YYYY-MM';

export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must be a month as YYYY-MM');

/** libraryItems/{id} */
export const libraryItemSchema = catalogItemSchema.extend({
  /** Null for recorded audio. */
  voiceId: stockVoiceIdSchema.nullable().default(null),
  /** Null for an item that belongs to no monthly drop. */
  releaseMonth: monthSchema.nullable().default(null),
});
export type LibraryItem = z.infer<typeof libraryItemSchema>;

export function getMonth(timeMs: EpochMs, timezone = 'UTC'): Month {
  return moment.tz(timeMs, timezone).format(MONTH_FORMAT);
}

export function addMonths(month: Month, monthCount: number): Month {
  return moment.utc(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

/** A drop is released at midnight UTC, which in western zones is still the previous month. */
export function isNewItem({releaseMonth}: LibraryItem, month: Month): boolean {
  return releaseMonth !== null && releaseMonth >= month;
}

function splitIntoWords(text: string): string[] {
  const foldedText = foldLatinText(text).toLowerCase().replace(/'/g, '');
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function getSearchWords(item: LibraryItem): string[] {
  const texts = [
    item.title,
    item.description,
    item.modality,
    MODALITY_LABELS[item.modality],
    item.style,
    item.voiceId,
    isSleepFormat(item) ? 'sleep' : null,
  ];
  return splitIntoWords(texts.join(' '));
}

/** Keeps the items in which every word of `searchText` starts a word. */
export function searchLibrary(
  items: LibraryItem[],
  searchText: string,
): LibraryItem[] {
  const prefixes = splitIntoWords(searchText);
  return items.filter(item => {
    const words = getSearchWords(item);
    return prefixes.every(prefix =>
      words.some(word => word.startsWith(prefix)),
    );
  });
}
