import type {SafetyResult} from '@sotto/domain/safety';

import {screenText} from '../../../safety/screenText';
import {screenWording} from '../../../safety/screenWording';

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
