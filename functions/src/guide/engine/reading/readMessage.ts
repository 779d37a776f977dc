import {QUESTIONS, REPLY_LEXICON} from '@sotto/content/guide';
import type {SafetyResult} from '@sotto/domain/safety';

import {gradeRisk, type RiskLevel} from '../../../safety/gradeRisk';
import {cleanText} from '../../../text/cleanText';
import {compilePatterns} from '../../../text/words';
import type {DialogueState} from '../state';
import {hasIssue} from '../topic';
import {inferKind} from './inferKind';
import {type Answer, DOWNTURN, hasPersonalCue, readAnswer} from './readAnswer';
import {readRequest, type Request} from './readRequest';
import {screenMessage} from './screenMessage';
import {type MessageParts, type ReplyKind, splitMessage} from './splitMessage';

const PERSONAL_QUESTION = compilePatterns(QUESTIONS.personal);
const REASSURANCE = compilePatterns(REPLY_LEXICON.safe);

export interface UserMessage {
  cleanedText: string;
  safety: SafetyResult;
  /** Null unless the screen flagged self-harm. */
  riskLevel: RiskLevel | null;
  /** True when the user answers a safety question by saying that they are safe. */
  isReassurance: boolean;
  kinds: ReplyKind[];
  question: string | null;
  request: Request | null;
  answer: Answer | null;
}

async function readContent(
  {kinds, question, content}: MessageParts,
  typedText: string,
  cleanedText: string,
): Promise<Pick<UserMessage, 'kinds' | 'answer'>> {
  const hasRemark = kinds.some(kind => kind in REPLY_LEXICON.remarks);
  // Screening has already embedded the whole text, so reusing it saves a run of the encoder.
  const classifiedText = hasRemark ? content : cleanedText;
  const answer =
    content === ''
      ? null
      : await readAnswer({content, typedText, classifiedText});
  const isQualifiedThanks = kinds[0] === 'thanks' && DOWNTURN.test(cleanedText);
  if (answer !== null && (hasPersonalCue(answer) || isQualifiedThanks)) {
    return {kinds, answer};
  }
  if (
    hasRemark ||
    kinds.includes('thanks') ||
    (answer === null && question === null)
  ) {
    const introducesAnswer = [
      'correction',
      'newTopic',
      'insight',
      'alreadyTold',
      'notHeard',
    ].includes(kinds[0]);
    return {kinds, answer: introducesAnswer ? answer : null};
  }
  const inferredKind = await inferKind(cleanedText, content);
  return inferredKind === null
    ? {kinds, answer}
    : {kinds: [inferredKind, ...kinds], answer: null};
}

/** An opening such as "how do I stop overthinking?" states the issue. */
function includeQuestionAsIssue(parts: MessageParts): MessageParts {
  const {question, content} = parts;
  return content === '' && question !== null && PERSONAL_QUESTION.test(question)
    ? {...parts, content: question}
    : parts;
}

function removeReassurance(cleanedText: string): string {
  return cleanedText
    .split(/[.,] /)
    .filter(clause => !REASSURANCE.test(clause))
    .join('. ');
}

export async function readMessage(
  text: string,
  state: DialogueState,
): Promise<UserMessage> {
  const cleanedText = await cleanText(text);
  const isReassurance =
    state.safetyStatus !== 'clear' && REASSURANCE.test(cleanedText);
  const remainingText = isReassurance
    ? removeReassurance(cleanedText)
    : cleanedText;
  const parts = splitMessage(remainingText, text.includes('?'));
  const {kinds, answer} = await readContent(
    hasIssue(state.topic) ? parts : includeQuestionAsIssue(parts),
    text,
    remainingText,
  );
  const request = await readRequest(cleanedText, parts.question, state);
  const safety = await screenMessage(
    text,
    cleanedText,
    Boolean(request?.topic) || state.prompt === 'sessionTopic',
  );
  return {
    cleanedText,
    safety,
    riskLevel:
      safety.safetyCategory === 'self_harm'
        ? await gradeRisk(cleanedText)
        : null,
    isReassurance,
    kinds,
    question: parts.question,
    request,
    // Wording that the screen was unsure of is never repeated or stored.
    answer:
      answer && safety.verdict !== 'allow' ? {...answer, clauses: []} : answer,
  };
}
