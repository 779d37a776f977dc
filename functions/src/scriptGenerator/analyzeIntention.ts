import type {SafetyResult} from '@sotto/domain/safety';
import type {MeditationStyle} from '@sotto/domain/scripts';
import type {ThemeId} from '@sotto/domain/themes';

import {screenText} from '../safety/screenText';
import {classifyThemes} from '../text/classifyThemes';
import {createLoader} from '../text/createLoader';
import {extractSlots} from '../text/extractSlots';
import {suggestStyle} from './suggestStyle';

export type IntentionAnalysis = SafetyResult & {
  /** The top three. */
  themes: ThemeId[];
  suggestedStyle: MeditationStyle;
  /** True when an "I want to…" completion would make the script more personal. */
  needsGoal: boolean;
};

const loadSlotTypes = createLoader(() => import('../text/slots/slotTypes'));

async function lacksGoal(text: string, themeId: ThemeId): Promise<boolean> {
  const [slots, {isAffirmable, isAim}] = await Promise.all([
    extractSlots(text, themeId),
    loadSlotTypes(),
  ]);
  return !slots.some(isAim) || !slots.some(isAffirmable);
}

export async function analyzeIntention(
  text: string,
): Promise<IntentionAnalysis> {
  const safety = await screenText(text);
  const themes = await classifyThemes(text);
  return {
    ...safety,
    themes,
    suggestedStyle: suggestStyle(themes[0]),
    needsGoal: safety.verdict === 'allow' && (await lacksGoal(text, themes[0])),
  };
}
