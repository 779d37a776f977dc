import {THEMES} from '@sotto/content/themes';
import {createRandom, shuffleItems} from '@sotto/domain/random';
import type {SafetyResult} from '@sotto/domain/safety';

import {classifyThemes} from '../text/classifyThemes';
import {extractSlots} from '../text/extractSlots';
import {createSlotAffirmations} from './personalization/fillFrames';
import {selectSlots} from './personalization/selectSlots';

const AFFIRMATION_COUNT = 5;
const PERSONALIZED_COUNT = 3;

export async function composeAffirmations(
  focus: string,
  seed: string,
  {verdict}: SafetyResult,
): Promise<string[]> {
  const random = createRandom(seed);
  const [themeId] = await classifyThemes(focus);
  const slots = verdict === 'allow' ? await extractSlots(focus, themeId) : [];
  const personalized = createSlotAffirmations(
    selectSlots(slots, themeId),
    random,
  )
    .slice(0, PERSONALIZED_COUNT)
    .map(({line}) => line);
  const authored = shuffleItems(THEMES[themeId].affirmations, random);
  return [...personalized, ...authored].slice(0, AFFIRMATION_COUNT);
}
