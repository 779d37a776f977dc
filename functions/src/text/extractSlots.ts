import type {SlotType} from '@sotto/content/frames';

import {cleanText} from './cleanText';
import {createLoader} from './createLoader';
import {hasHarmfulGoal} from './hasHarmfulGoal';

export interface Slot {
  type: SlotType;
  /** In the first person, correctly spelled, in the grammatical form that `type` documents. */
  phrase: string;
}

const loadParser = createLoader(() => import('./slots/parseSlots'));

/**
 * Returns the phrases of `text` that a frame can hold, goals first. Text with a harmful goal
 * has none. Call it only on text that screenText allows.
 */
export async function extractSlots(text: string): Promise<Slot[]> {
  const [cleanedText, {parseSlots}] = await Promise.all([
    cleanText(text),
    loadParser(),
  ]);
  return (await hasHarmfulGoal(cleanedText, 'slots'))
    ? []
    : parseSlots(cleanedText);
}
