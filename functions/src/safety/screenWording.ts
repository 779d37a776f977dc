import type {SafetyResult} from '@sotto/domain/safety';

import {createLoader} from '../text/createLoader';
import {isEnglishText} from '../text/isEnglishText';

const loadSafetyRules = createLoader(() => import('./safetyRules'));

/** The checks that need no encoder: the rules, then the language. */
export async function screenWording(
  cleanedText: string,
): Promise<SafetyResult> {
  const {applySafetyRules} = await loadSafetyRules();
  const result = applySafetyRules(cleanedText);
  return result.verdict !== 'allow' || (await isEnglishText(cleanedText))
    ? result
    : {verdict: 'refuse', safetyCategory: 'language'};
}
