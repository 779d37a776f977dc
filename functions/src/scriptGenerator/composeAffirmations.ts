import {THEMES} from '@sotto/content/themes';
import {affirmationTextSchema} from '@sotto/domain/profile';
import {createRandom, shuffleItems} from '@sotto/domain/random';
import type {SafetyResult} from '@sotto/domain/safety';

import {screenLines} from '../safety/screenLines';
import {classifyThemes} from '../text/classifyThemes';
import {createSlotAffirmations} from './personalization/fillFrames';
import {selectSlots} from './personalization/selectSlots';

const AFFIRMATION_COUNT = 5;
const PERSONALIZED_COUNT = 3;

/** The checks that an affirmation meets when the user saves it. */
async function isSavable(affirmation: string): Promise<boolean> {
  return (
    affirmationTextSchema.safeParse(affirmation).success &&
    (await screenLines([affirmation])).verdict === 'allow'
  );
}

export async function composeAffirmations(
  focus: string,
  seed: string,
  {verdict}: SafetyResult,
): Promise<string[]> {
  const random = createRandom(seed);
  const [themeId] = await classifyThemes(focus);
  const slots = verdict === 'allow' ? await selectSlots([focus], themeId) : [];
  const personalized: string[] = [];
  for (const {line} of createSlotAffirmations(slots, random)) {
    if (personalized.length < PERSONALIZED_COUNT && (await isSavable(line))) {
      personalized.push(line);
    }
  }
  const authored = shuffleItems(THEMES[themeId].affirmations, random);
  return [...personalized, ...authored].slice(0, AFFIRMATION_COUNT);
}
