import type {DialogueState} from '../state';
import {classifyCategory, isAnswerKind, listSideKinds} from './classifyMessage';
import {getQuestionLogit} from './contextLogits';
import {findKind} from './findKind';
import {findFinalQuestion} from './messageParts';
import type {UserMessage} from './UserMessage';

async function classifyQuestion(
  cleanedText: string,
  state: DialogueState,
): Promise<string | null> {
  const category = await classifyCategory('question', cleanedText, id =>
    getQuestionLogit(id, state),
  );
  return category?.id ?? null;
}

/** What the message asks, as a whole or in its last sentence. */
export async function findQuestionId(
  {cleanedText, kind}: Pick<UserMessage, 'cleanedText' | 'kind'>,
  typedText: string,
  state: DialogueState,
): Promise<string | null> {
  const finalQuestion = findFinalQuestion(cleanedText, typedText);
  if (kind === 'question') {
    return (
      (await classifyQuestion(cleanedText, state)) ??
      (finalQuestion && (await classifyQuestion(finalQuestion, state)))
    );
  }
  if (finalQuestion === null) {
    return null;
  }
  const finalKind = await findKind(finalQuestion, state);
  if (finalKind === 'advice') {
    return finalKind;
  }
  const isQuestion =
    finalKind === 'question' ||
    (isAnswerKind(finalKind) &&
      (await listSideKinds(finalQuestion)).includes('question'));
  return isQuestion ? classifyQuestion(finalQuestion, state) : null;
}
