import {SAFETY_LEXICON} from '@sotto/content/guide';

import {gradeRisk} from '../../../safety/gradeRisk';
import {screenText} from '../../../safety/screenText';
import {screenWording} from '../../../safety/screenWording';
import type {DialogueState} from '../state';
import {hasIssue} from '../topic';
import type {Screening, UserMessage} from './UserMessage';

const {before, phrases, after} = SAFETY_LEXICON.reassurance;
const REASSURANCE = new RegExp(
  `(?<=${before})(?:${phrases.join('|')})(?=${after})`,
  'g',
);

export async function screenMessage(
  typedText: string,
  {cleanedText, request}: Pick<UserMessage, 'cleanedText' | 'request'>,
  {safetyStatus, prompt, topic}: DialogueState,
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
  // The screen is tuned for intentions. Answers about one's childhood, illness or fears often
  // resemble a restricted one slightly, so for them a slight resemblance is left to the rules.
  const isScriptRequest = Boolean(request?.topic) || prompt === 'sessionTopic';
  const isDecisive =
    riskLevel === null
      ? isScriptRequest
      : riskLevel !== 'trace' || isScriptRequest || !hasIssue(topic);
  return safety.verdict !== 'confirm' || isDecisive
    ? {safety, riskLevel, isReassurance}
    : {
        safety: await screenWording(screenedText),
        riskLevel: null,
        isReassurance,
      };
}
