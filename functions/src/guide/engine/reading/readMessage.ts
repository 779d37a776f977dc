import {type ClassifiedKind, REPLY_LEXICON} from '@sotto/content/guide';
import type {SafetyResult} from '@sotto/domain/safety';

import {gradeRisk, type RiskLevel} from '../../../safety/gradeRisk';
import {scoreThemes, type ThemeScore} from '../../../text/classifyThemes';
import {cleanText} from '../../../text/cleanText';
import {compilePatterns} from '../../../text/words';
import {type DialogueState, dialogueStateSchema} from '../state';
import {classifyCategory, classifyKind, isAnswerKind} from './classifyMessage';
import {getQuestionLogit} from './contextLogits';
import {isUnintelligible} from './isUnintelligible';
import {
  extractReplacement,
  findFinalQuestion,
  replaceSymbols,
} from './messageParts';
import {type Answer, readAnswer} from './readAnswer';
import {readRequest, type Request} from './readRequest';
import {screenMessage} from './screenMessage';
import {findShortReply} from './shortReplies';

const FOCUS_REFERENCE = compilePatterns(REPLY_LEXICON.focus);

export type MessageKind =
  ClassifiedKind | 'focus' | 'unintelligible' | 'unclear';

export interface UserMessage {
  cleanedText: string;
  safety: SafetyResult;
  /** Null unless the screen flagged self-harm. */
  riskLevel: RiskLevel | null;
  kind: MessageKind;
  themeScores: ThemeScore[];
  /** What the message asks, alone or at the end of an answer: a key of ANSWERS, "memory" or "advice". */
  questionId: string | null;
  request: Request | null;
  answer: Answer | null;
}

async function findKind(
  cleanedText: string,
  state: DialogueState,
): Promise<MessageKind> {
  const shortReplyKind = findShortReply(cleanedText);
  if (shortReplyKind !== null) {
    return shortReplyKind;
  }
  if (FOCUS_REFERENCE.test(cleanedText)) {
    return 'focus';
  }
  if (await isUnintelligible(cleanedText)) {
    return 'unintelligible';
  }
  return (await classifyKind(cleanedText, state)).kind;
}

async function findQuestionId(
  cleanedText: string,
  kind: MessageKind,
  state: DialogueState,
): Promise<string | null> {
  if (kind === 'question') {
    const category = await classifyCategory('question', cleanedText, id =>
      getQuestionLogit(id, state),
    );
    return category?.id ?? null;
  }
  const finalQuestion = isAnswerKind(kind) && findFinalQuestion(cleanedText);
  if (finalQuestion) {
    const finalKind = await findKind(finalQuestion, state);
    return finalKind === 'advice'
      ? finalKind
      : findQuestionId(finalQuestion, finalKind, state);
  }
  return null;
}

async function findAnswer(
  {cleanedText, kind}: Pick<UserMessage, 'cleanedText' | 'kind'>,
  typedText: string,
  state: DialogueState,
): Promise<Answer | null> {
  if (isAnswerKind(kind)) {
    return readAnswer(cleanedText, typedText, state);
  }
  const replacement =
    ['correction', 'newTopic'].includes(kind) &&
    extractReplacement(cleanedText);
  if (!replacement) {
    return null;
  }
  const answeredState =
    kind === 'newTopic' ? dialogueStateSchema.parse({}) : state;
  return readAnswer(replacement, typedText, answeredState);
}

export async function readMessage(
  text: string,
  state: DialogueState,
): Promise<UserMessage> {
  const cleanedText = await cleanText(replaceSymbols(text));
  const kind = await findKind(cleanedText, state);
  const themeScores = await scoreThemes(cleanedText);
  const request = await readRequest({cleanedText, kind, themeScores}, state);
  const safety = await screenMessage(
    text,
    cleanedText,
    Boolean(request?.topic) || state.prompt === 'sessionTopic',
  );
  const answer = await findAnswer({cleanedText, kind}, text, state);
  return {
    cleanedText,
    safety,
    riskLevel:
      safety.safetyCategory === 'self_harm'
        ? await gradeRisk(cleanedText)
        : null,
    kind,
    themeScores,
    questionId: await findQuestionId(cleanedText, kind, state),
    request,
    // Wording that the screen was unsure of is never repeated or stored.
    answer:
      answer && safety.verdict !== 'allow'
        ? {...answer, sentences: [], keyClause: null}
        : answer,
  };
}
