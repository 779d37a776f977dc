import {SAFETY_LEXICON} from '@sotto/content/guide';

import {gradeRisk} from '../../../safety/gradeRisk';
import {screenText} from '../../../safety/screenText';
import {screenWording} from '../../../safety/screenWording';
import type {DialogueState} from '../state';
import type {Screening, UserMessage} from './UserMessage';

const {before, phrases, after} = SAFETY_LEXICON.reassurance;
const REASSURANCE = new RegExp(
  `(?<=${before})(?:${phrases.join('|')})(?=${after})`,
  'g',
);

export async function screenMessage(
  typedText: string,
  {cleanedText, request}: Pick<UserMessage, 'cleanedText' | 'request'>,
  {safetyStatus, prompt}: DialogueState,
): Promise<Screening> {
  // "I would never hurt myself" names self-harm, so only the rest of a reassurance is screened.
  const screenedText =
    safetyStatus === 'clear'
      ? cleanedText
      : cleanedText.replace(REASSURANCE, '');
  const isReassurance = screenedText !== cleanedText;
  const safety = await screenText(isReassurance ? screenedText : typedText);
  const riskLevel =
    safety.safetyCategory === 'self_harm'
      ? await gradeRisk(screenedText)
      : null;
  // Talk of one's childhood or illness resembles a restricted request without being one, so
  // outside a request only the rules decide those two categories. Any doubt about self-harm stands.
  const isFinal =
    safety.verdict !== 'confirm' ||
    riskLevel !== null ||
    Boolean(request?.topic) ||
    prompt === 'sessionTopic';
  return {
    safety: isFinal ? safety : await screenWording(screenedText),
    riskLevel,
    isReassurance,
  };
}
