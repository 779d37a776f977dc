import {REPLY_LEXICON} from '@sotto/content/guide';

import {scoreThemes} from '../../../text/classifyThemes';
import {cleanText} from '../../../text/cleanText';
import {type DialogueState, dialogueStateSchema} from '../state';
import {classifyCategory, classifyKind, isAnswerKind} from './classifyMessage';
import {getQuestionLogit} from './contextLogits';
import {isUnintelligible} from './isUnintelligible';
import {
  extractReplacement,
  findFinalQuestion,
  replaceSymbols,
} from './messageParts';
import {createKeyMatcher} from './patterns';
import {readAnswer} from './readAnswer';
import {readRequest} from './readRequest';
import {screenMessage} from './screenMessage';
import {findShortReply} from './shortReplies';
import type {Answer, MessageKind, UserMessage} from './UserMessage';

const listExplicitKinds = createKeyMatcher(REPLY_LEXICON.explicitKinds);

async function findKind(
  cleanedText: string,
  state: DialogueState,
): Promise<MessageKind> {
  const literalKind =
    findShortReply(cleanedText) ?? listExplicitKinds(cleanedText).at(0);
  if (literalKind !== undefined) {
    return literalKind;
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
  const screening = await screenMessage(text, {cleanedText, request}, state);
  const answer = await findAnswer({cleanedText, kind}, text, state);
  const isFlagged =
    screening.safety.verdict !== 'allow' || answer?.hasHarmfulGoal;
  return {
    ...screening,
    cleanedText,
    kind,
    themeScores,
    questionId: await findQuestionId(cleanedText, kind, state),
    request,
    // Without its sentences, flagged wording reaches no reply and no proposal.
    answer:
      answer && isFlagged
        ? {...answer, sentences: [], keyClause: null}
        : answer,
  };
}
