import type {SlotType} from '@sotto/content/frames';
import type {ThemeId} from '@sotto/domain/themes';

import {cleanText} from './cleanText';
import {createLoader} from './createLoader';

export interface Slot {
  type: SlotType;
  /** In the first person, correctly spelled, in the grammatical form that `type` documents. */
  phrase: string;
  /** Set when the text gives the phrase as the source of the trouble: "worried about my rent". */
  isCause?: boolean;
  /** Set for a phrase that the lexicon does not list in full, which is less dependable. */
  isUnlisted?: boolean;
  /** Set for an authored phrase that answers the user's wording. */
  isInferred?: boolean;
  /** Set for an inferred phrase with none of the user's words, which does not count as personalized. */
  isParaphrase?: boolean;
  /** Set for a phrase that may be beside the point, which a script therefore uses in few lines. */
  isTentative?: boolean;
}

const loadParser = createLoader(() => import('./slots/parseSlots'));

/**
 * Returns the phrases of `text` that a frame can hold, goals first. Call it only on text that
 * screenText allows. With `themeId`, one inferred slot may follow the others.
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
