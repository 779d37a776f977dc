import {
  EXPECTATIONS,
  HISTORY_CLASSIFIER,
  REPLY_LEXICON,
  SITUATIONS,
} from '@sotto/content/guide';

import type {ThemeScore} from '../../../text/classifyThemes';
import {predictProbabilities} from '../../../text/linearClassifier';
import {compilePatterns} from '../../../text/words';
import {type DialogueState, isStage, type Topic} from '../state';
import {listTopicThemes} from '../topic';
import {createHistoryFeatures} from './history';
import {isTerse} from './messageParts';

const KIND_LOGITS = {expected: 2, outOfContext: -3.5};
const STAGE_LOGITS = {askedAndTerse: 4, asked: 2.3, expected: 0.2, other: -1.8};
const CONTEXT_WEIGHTS = {prompt: 0.55, history: 0.8};
/** One question makes another likely, but a statement is seldom one. */
const STATEMENT_LOGIT = -1.3;
const INTERROGATIVE = compilePatterns(REPLY_LEXICON.interrogatives);
const DISCUSSED_MODALITY_LOGIT = 1.5;
const SITUATION_LOGITS = {sameSituation: 4.5, topicTheme: 1, messageTheme: 2};

function getPromptLogit(
  kind: string,
  state: DialogueState,
  isTerseMessage: boolean,
): number {
  const {byPrompt, contextualKinds} = EXPECTATIONS;
  const isExpected = byPrompt[state.prompt].includes(kind);
  if (kind === state.prompt) {
    // A word or two mean little without the question that they answer.
    return isTerseMessage ? STAGE_LOGITS.askedAndTerse : STAGE_LOGITS.asked;
  }
  if (isStage(kind)) {
    return isExpected ? STAGE_LOGITS.expected : STAGE_LOGITS.other;
  }
  if (isExpected) {
    return KIND_LOGITS.expected;
  }
  const isAboutSession =
    (state.proposal ?? state.discussedModality) !== null &&
    byPrompt.offer.includes(kind);
  return contextualKinds.includes(kind) && !isAboutSession
    ? KIND_LOGITS.outOfContext
    : 0;
}

/** Added to a kind's logit, because a message follows from the guide's prompt and from the user's earlier messages. */
export function createKindLogits(
  cleanedText: string,
  state: DialogueState,
): (kind: string) => number {
  const historyProbabilities = predictProbabilities(
    HISTORY_CLASSIFIER,
    createHistoryFeatures(state.history),
  );
  return kind =>
    (kind === 'question' && !INTERROGATIVE.test(cleanedText)
      ? STATEMENT_LOGIT
      : 0) +
    CONTEXT_WEIGHTS.prompt * getPromptLogit(kind, state, isTerse(cleanedText)) +
    CONTEXT_WEIGHTS.history * Math.log(historyProbabilities[kind]) +
    (EXPECTATIONS.costLogits[kind] ?? 0);
}

/** Added to a question's logit, because "what does it do" continues the last subject. */
export function getQuestionLogit(
  questionId: string,
  {discussedModality, proposal}: DialogueState,
): number {
  const modality = discussedModality ?? proposal?.modality;
  return questionId === (modality === 'eft' ? 'tapping' : modality)
    ? DISCUSSED_MODALITY_LOGIT
    : 0;
}

/** Added to a situation's logit, because it should suit the message's theme and the issue so far. */
export function getSituationLogit(
  situationId: string,
  themeScores: ThemeScore[],
  topic: Topic,
): number {
  if (situationId === topic.situationId) {
    return SITUATION_LOGITS.sameSituation;
  }
  const themeIds = SITUATIONS[situationId]?.themeIds ?? [];
  const [topicThemeId] = listTopicThemes(topic);
  const themeProbability =
    themeScores.find(({themeId}) => themeIds.includes(themeId))?.probability ??
    0;
  return (
    SITUATION_LOGITS.messageTheme * themeProbability +
    (themeIds.includes(topicThemeId) ? SITUATION_LOGITS.topicTheme : 0)
  );
}
