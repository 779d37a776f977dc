import type {SlotType} from '@sotto/content/frames';
import type {ThemeId} from '@sotto/domain/themes';

import {cleanText} from './cleanText';
import {createLoader} from './createLoader';

export interface Slot {
  type: SlotType;
  /** In the first person, correctly spelled, in the grammatical form that `type` documents. */
  phrase: string;
  /** Set for an authored phrase around one word of the user, which must not be quoted as theirs. */
  isInferred?: boolean;
}

const loadParser = createLoader(() => import('./slots/parseSlots'));

/**
 * Returns the phrases of `text` that a frame can hold, goals first. Call it only on text that
 * screenText allows. With `themeId`, one looser match may follow the others.
 */
export async function extractSlots(
  text: string,
  themeId?: ThemeId,
): Promise<Slot[]> {
  const [cleanedText, {parseSlots}] = await Promise.all([
    cleanText(text),
    loadParser(),
  ]);
  return parseSlots(cleanedText, themeId);
}
