import {cleanText} from '../../../text/cleanText';
import {type DialogueState, dialogueStateSchema} from '../state';
import {isAnswerKind, listSideKinds} from './classifyMessage';
import {WISH} from './findGoal';
import {findMainKind} from './findKind';
import {extractReplacement, replaceSymbols} from './messageParts';
import {readAnswer} from './readAnswer';
import {findQuestionId} from './readQuestion';
import {readRequest} from './readRequest';
import {scoreMessageThemes} from './scoreMessageThemes';
import {screenMessage} from './screenMessage';
import type {Answer, UserMessage} from './UserMessage';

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
  // A correction is about the last answer, and not about the question that followed it.
  const answeredState =
    kind === 'newTopic'
      ? dialogueStateSchema.parse({})
      : {
          ...state,
          prompt: state.history.lastStage ?? state.prompt,
          history: {...state.history, lastKind: kind, lastStage: null},
        };
  const answer = await readAnswer(replacement, typedText, answeredState);
  if (kind === 'correction' && answer.feelings !== null && !answer.isClear) {
    return {...answer, stage: 'feeling', categoryId: null};
  }
  // The end of "it is not men I distrust, it is myself" resembles an aspiration.
  const isClear =
    answer.isClear && (answer.stage !== 'aspiration' || WISH.test(replacement));
  return isClear || answer.feelings !== null ? answer : null;
}

export async function readMessage(
  text: string,
  state: DialogueState,
): Promise<UserMessage> {
  const cleanedText = await cleanText(replaceSymbols(text));
  const kind = await findMainKind(cleanedText, text, state);
  const themeScores = await scoreMessageThemes(cleanedText);
  const request = await readRequest({cleanedText, kind}, state);
  const screening = await screenMessage(text, {cleanedText, request}, state);
  const answer = await findAnswer({cleanedText, kind}, text, state);
  const isFlagged =
    screening.safety.verdict !== 'allow' || answer?.hasHarmfulGoal;
  return {
    ...screening,
    cleanedText,
    kind,
    mentionsIssue: (await listSideKinds(cleanedText)).some(sideKind =>
      ['issue', 'example'].includes(sideKind),
    ),
    themeScores,
    questionId: await findQuestionId({cleanedText, kind}, text, state),
    request,
    // Without its sentences, flagged wording reaches no reply and no proposal.
    answer: answer && isFlagged ? {...answer, sentences: []} : answer,
  };
}
