import type {SafetyResult} from '@sotto/domain/safety';
import type {MeditationStyle} from '@sotto/domain/scripts';
import type {ThemeId} from '@sotto/domain/themes';

import {cleanText} from '../text/cleanText';
import {createLoader} from '../text/createLoader';
import {mentionsCurrentAbuse} from '../text/mentionsMistreatment';
import {readIntention} from './readIntention';
import {suggestStyle} from './suggestStyle';

export type IntentionAnalysis = SafetyResult & {
  /** The top three. */
  themes: ThemeId[];
  suggestedStyle: MeditationStyle;
  /** True when an "I want to…" completion would make the script more personal. */
  needsGoal: boolean;
  mentionsAbuse: boolean;
};

const loadGoalCheck = createLoader(() => import('./personalization/lacksGoal'));

export async function analyzeIntention(
  text: string,
): Promise<IntentionAnalysis> {
  const {safety, themes} = await readIntention({text});
  const {lacksGoal} = await loadGoalCheck();
  return {
    ...safety,
    themes,
    suggestedStyle: suggestStyle(themes[0]),
    needsGoal: safety.verdict === 'allow' && (await lacksGoal(text, themes[0])),
    mentionsAbuse: mentionsCurrentAbuse(await cleanText(text)),
  };
}
