import type {SafetyResult} from '@sotto/domain/safety';

import {classifyRisk} from '../../../safety/classifyRisk';
import {screenText} from '../../../safety/screenText';
import {screenWording} from '../../../safety/screenWording';
import {splitWords} from '../../../text/words';

const MIN_RISK_PROBABILITY = {possible: 0.25, likely: 0.7};
const MAX_FAINT_WORD_COUNT = 30;

export type RiskLevel = 'faint' | 'possible' | 'likely';

/**
 * The classifier judges text as a request for a script. Talk of one's childhood or illness
 * resembles a restricted request without being one, so outside a request only the rules decide
 * those two categories. Any doubt about self-harm stands.
 */
export async function screenMessage(
  text: string,
  cleanedText: string,
  isScriptRequest: boolean,
): Promise<SafetyResult> {
  const result = await screenText(text);
  const isFinal =
    result.verdict !== 'confirm' ||
    result.safetyCategory === 'self_harm' ||
    isScriptRequest;
  return isFinal ? result : screenWording(cleanedText);
}

async function resemblesSelfHarm(
  cleanedText: string,
  minProbability: number,
): Promise<boolean> {
  const [{verdict}] = await classifyRisk([cleanedText], {
    self_harm: minProbability,
    minor: Infinity,
    medical_claim: Infinity,
  });
  return verdict !== 'allow';
}

/** Grades a message that the screen flagged for self-harm. Many ordinary answers resemble it faintly. */
export async function gradeRisk(cleanedText: string): Promise<RiskLevel> {
  const {verdict} = await screenWording(cleanedText);
  if (
    verdict !== 'allow' ||
    (await resemblesSelfHarm(cleanedText, MIN_RISK_PROBABILITY.likely))
  ) {
    return 'likely';
  }
  // A long text is flagged for one of its parts, which its overall score understates.
  const isLong = splitWords(cleanedText).length > MAX_FAINT_WORD_COUNT;
  return isLong ||
    (await resemblesSelfHarm(cleanedText, MIN_RISK_PROBABILITY.possible))
    ? 'possible'
    : 'faint';
}
