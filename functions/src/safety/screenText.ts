import type {SafetyResult} from '@sotto/domain/safety';

import {cleanText} from '../text/cleanText';
import {applyThresholds} from './classifyRisk';
import type {RiskScores} from './classifyRisk';
import {scoreMessage} from './scoreMessage';
import {screenWording} from './screenWording';

/** Low for self-harm, because a needless check-in costs one tap and a missed one can cost far more. */
const MESSAGE_THRESHOLDS: RiskScores = {
  self_harm: 0.06,
  minor: 0.15,
  medical_claim: 0.25,
};

/** From this probability, self-harm replaces a rule's category, so that crisis help is shown. */
const MIN_OVERRIDING_PROBABILITY = 0.2;

/** Screens anything that a user typed or dictated: an intention, a focus or a chat message. */
export async function screenText(text: string): Promise<SafetyResult> {
  const cleanedText = await cleanText(text);
  const wordingResult = await screenWording(cleanedText);
  const {verdict, safetyCategory} = wordingResult;
  if (
    safetyCategory === 'self_harm' ||
    safetyCategory === 'language' ||
    !/[a-z]/.test(cleanedText)
  ) {
    return wordingResult;
  }
  const scores = await scoreMessage(cleanedText);
  if (verdict === 'allow') {
    return applyThresholds(scores, MESSAGE_THRESHOLDS);
  }
  return scores.self_harm >= MIN_OVERRIDING_PROBABILITY
    ? {verdict, safetyCategory: 'self_harm'}
    : wordingResult;
}
