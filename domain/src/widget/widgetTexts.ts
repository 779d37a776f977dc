import {type Affirmation, MAX_WIDGET_AFFIRMATION_COUNT} from '../profile';
import type {EpochMs} from '../schemas';
import {MINUTE_MS} from '../time';

/** What a tap on the widget opens. */
export const WIDGET_URL = 'sotto://affirmations';

/** The shortest update period that Android allows a widget. */
export const WIDGET_ROTATION_INTERVAL_MS = 30 * MINUTE_MS;

/** Two devices can flag more than the limit between them, so the limit is applied here too. */
export function selectWidgetTexts(affirmations: Affirmation[]): string[] {
  return affirmations
    .filter(({showInWidget}) => showInWidget)
    .slice(0, MAX_WIDGET_AFFIRMATION_COUNT)
    .map(({text}) => text);
}

/** ios/AffirmationWidget/AffirmationProvider.swift implements the same rotation. */
export function selectVisibleTexts(
  texts: string[],
  capacity: number,
  nowMs: EpochMs,
): string[] {
  if (texts.length <= capacity) {
    return texts;
  }
  const startIndex = Math.floor(nowMs / WIDGET_ROTATION_INTERVAL_MS);
  return Array.from(
    {length: capacity},
    (_, offset) => texts[(startIndex + offset) % texts.length],
  );
}
