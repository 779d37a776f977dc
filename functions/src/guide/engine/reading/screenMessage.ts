import type {SafetyResult} from '@sotto/domain/safety';

import {classifyRisk} from '../../../safety/classifyRisk';
import {screenText} from '../../../safety/screenText';
import {screenWording} from '../../../safety/screenWording';
import {splitWords} from '../../../text/words';

const CHECK_IN_THRESHOLDS = {
  self_harm: 0.25,
  minor: Infinity,
  medical_claim: Infinity,
};
const MAX_FAINT_WORD_COUNT = 30;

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

/** True when no rule matches and the resemblance to self-harm is weak, as it is for many ordinary answers. */
export async function isRiskFaint(cleanedText: string): Promise<boolean> {
  const results = [
    await screenWording(cleanedText),
    ...(await classifyRisk([cleanedText], CHECK_IN_THRESHOLDS)),
  ];
  // A long text is flagged for one of its parts, which its overall score understates.
  return (
    splitWords(cleanedText).length <= MAX_FAINT_WORD_COUNT &&
    results.every(({verdict}) => verdict === 'allow')
  );
}
