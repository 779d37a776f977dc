import {limitWidgetFlags} from '../account';
import type {Affirmation} from '../profile';
import type {EpochMs} from '../schemas';
import {MINUTE_MS} from '../time';

/** What a tap on the widget opens. */
export const WIDGET_URL = 'sotto://affirmations';

/** The shortest update period that Android allows a widget. */
export const WIDGET_ROTATION_INTERVAL_MS = 30 * MINUTE_MS;

export function selectWidgetTexts(affirmations: Affirmation[]): string[] {
  return limitWidgetFlags(affirmations)
    .filter(({showInWidget}) => showInWidget)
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
