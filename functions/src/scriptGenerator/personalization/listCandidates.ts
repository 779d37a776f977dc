import type {SlotType} from '@sotto/content/frames';
import {TOPICS} from '@sotto/content/lexicon';
import type {ThemeId} from '@sotto/domain/themes';

import {scoreThemes} from '../../text/classifyThemes';
import {cleanText} from '../../text/cleanText';
import {extractSlots} from '../../text/extractSlots';
import type {Slot} from '../../text/extractSlots';
import type {TextFeatures} from '../../text/linearClassifier';
import {compilePatterns} from '../../text/words';
import {createSlotFeatures} from './slotFeatures';

/** In these themes a person whom the user mentions may be dead or out of reach. */
const ABSENCE_THEMES: ThemeId[] = ['grief', 'heartbreak', 'past', 'loneliness'];
const SON_OR_DAUGHTER = compilePatterns(
  TOPICS.childrenOfAnyAge.map(noun => `(?<!adult |grown )${noun}$`),
);

export interface Candidate {
  slot: Slot;
  features: TextFeatures;
}

function adaptType(
  {type, phrase, isInferred}: Slot,
  themeId: ThemeId,
): SlotType {
  if (isInferred) {
    return type;
  }
  if (ABSENCE_THEMES.includes(themeId)) {
    if (type === 'person' || type === 'child') {
      return 'absentPerson';
    }
    return type === 'area' ? 'topic' : type;
  }
  const isChild =
    themeId === 'parenting' &&
    type === 'person' &&
    SON_OR_DAUGHTER.test(phrase);
  return isChild ? 'child' : type;
}

/** Every slot of `text`, typed for a script on `themeId`, with the features that predict its relevance. */
export async function listCandidates(
  text: string,
  themeId: ThemeId,
): Promise<Candidate[]> {
  const slots = (await extractSlots(text, themeId)).map(slot => ({
    ...slot,
    type: adaptType(slot, themeId),
  }));
  const context = {
    cleanedText: await cleanText(text),
    themeId,
    themeScores: await scoreThemes(text),
    slots,
  };
  return slots.map(slot => ({
    slot,
    features: createSlotFeatures(slot, context),
  }));
}
