import type {SafetyResult} from '@sotto/domain/safety';

import {cleanText} from '../text/cleanText';
import {applyThresholds} from './classifyRisk';
import type {RiskScores} from './classifyRisk';
import {scoreMessage} from './scoreMessage';
import {screenWording} from './screenWording';

/** Low for self-harm, because a needless check-in costs one tap and a missed one can cost far more. */
const MESSAGE_THRESHOLDS: RiskScores = {
  self_harm: 0.1,
  minor: 0.45,
  medical_claim: 0.4,
};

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
  const classifierResult = applyThresholds(
    await scoreMessage(cleanedText),
    MESSAGE_THRESHOLDS,
  );
  if (verdict === 'allow') {
    return classifierResult;
  }
  // The self-harm category brings crisis help, whichever rule gave the verdict.
  return classifierResult.safetyCategory === 'self_harm'
    ? {verdict, safetyCategory: 'self_harm'}
    : wordingResult;
}
