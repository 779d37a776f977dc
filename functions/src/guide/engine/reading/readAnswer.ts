import {ANSWER_LEXICON, SITUATIONS} from '@sotto/content/guide';

import type {ThemeScore} from '../../../text/classifyThemes';
import {hasHarmfulGoal} from '../../../text/hasHarmfulGoal';
import {compilePatterns} from '../../../text/words';
import {
  type DialogueState,
  isStage,
  type Stage,
  STAGES,
  type Topic,
} from '../state';
import {hasIssue, listTopicThemes} from '../topic';
import {
  type CategoryPrediction,
  classifyCategory,
  classifyKind,
  type KindPrediction,
  listSideKinds,
} from './classifyMessage';
import {getSituationLogit} from './contextLogits';
import {findFeelings, hasSelfJudgment} from './findFeelings';
import {isAspirational} from './findGoal';
import {extractContent, isTerse} from './messageParts';
import {createKeyMatcher} from './patterns';
import {scoreMessageThemes} from './scoreMessageThemes';
import {readSentences, type Sentence} from './sentences';
import type {Answer} from './UserMessage';

const VENGEANCE = compilePatterns(ANSWER_LEXICON.vengeance);

const CAUSE_STAGES: Stage[] = ['belief', 'origin', 'protection'];
const LATER_STAGES: Stage[] = [...CAUSE_STAGES, 'aspiration'];

const listExcludedSituations = createKeyMatcher(
  ANSWER_LEXICON.situationExclusions,
);
const listCuedStages = createKeyMatcher(ANSWER_LEXICON.cues);

function selectStage(
  {answerKind: kind, isClearAnswer}: KindPrediction,
  {prompt, topic, history}: DialogueState,
): Stage {
  // After remarks that implied the issue, the first answer can be to a later stage.
  const skipsIssue =
    isClearAnswer &&
    prompt !== 'sessionTopic' &&
    ![null, 'greeting'].includes(history.lastKind) &&
    ['feeling', ...CAUSE_STAGES].includes(kind);
  if (
    (!hasIssue(topic) && !skipsIssue) ||
    (prompt === 'priority' && kind !== 'example')
  ) {
    return 'issue';
  }
  if (kind === 'detail' || kind === 'goodNews') {
    return 'example';
  }
  const isDoubtfulJump =
    !isClearAnswer &&
    isStage(prompt) &&
    STAGES.indexOf(kind) > STAGES.indexOf(prompt);
  return isDoubtfulJump ? prompt : kind;
}

async function listSideStages(
  stage: Stage,
  cleanedText: string,
  content: string,
  sentences: Sentence[],
): Promise<Stage[]> {
  // "On Friday" marks an example only in the past.
  const isPast = sentences.flat().some(({tags}) => tags.has('PastTense'));
  const sideKinds =
    CAUSE_STAGES.includes(stage) || stage === 'feeling'
      ? await listSideKinds(cleanedText)
      : [];
  return [
    ...listCuedStages(content).filter(
      cuedStage => cuedStage !== 'example' || isPast,
    ),
    ...CAUSE_STAGES.filter(causeStage => sideKinds.includes(causeStage)),
  ];
}

/** An example of another subject than the issue's is usually a chance resemblance. */
function suitsTopic(situationId: string, topic: Topic): boolean {
  const themeIds = SITUATIONS[situationId]?.themeIds ?? [];
  return (
    themeIds.length === 0 ||
    listTopicThemes(topic).some(themeId => themeIds.includes(themeId))
  );
}

async function findAnswerCategory(
  cleanedText: string,
  stage: Stage,
  themeScores: ThemeScore[],
  topic: Topic,
): Promise<CategoryPrediction | null> {
  if (stage !== 'issue' && stage !== 'example') {
    return classifyCategory(stage, cleanedText);
  }
  const situation = await classifyCategory('situation', cleanedText, id =>
    getSituationLogit(id, themeScores, topic),
  );
  return situation &&
    !listExcludedSituations(cleanedText).some(id => id === situation.id) &&
    (stage === 'issue' ||
      situation.id === 'abuse' ||
      suitsTopic(situation.id, topic))
    ? situation
    : null;
}

/** The question makes any message look like its answer, so one to a later stage must also look like it alone. */
async function suitsStage(
  cleanedText: string,
  content: string,
  stage: Stage,
): Promise<boolean> {
  if (isTerse(content) || !LATER_STAGES.includes(stage)) {
    return true;
  }
  return (
    (await listSideKinds(cleanedText)).includes(stage) &&
    (stage !== 'aspiration' || isAspirational(content))
  );
}

export async function readAnswer(
  cleanedText: string,
  typedText: string,
  state: DialogueState,
): Promise<Answer> {
  const prediction = await classifyKind(cleanedText, state);
  const stage = selectStage(prediction, state);
  const themeScores = await scoreMessageThemes(cleanedText);
  const category = await findAnswerCategory(
    cleanedText,
    stage,
    themeScores,
    state.topic,
  );
  const content = extractContent(cleanedText, typedText);
  const sentences = await readSentences(content, typedText);
  return {
    kind: prediction.answerKind,
    stage,
    isClear:
      (prediction.isClearAnswer &&
        (await suitsStage(cleanedText, content, stage))) ||
      !hasIssue(state.topic),
    categoryId: category?.id ?? null,
    isCategoryCertain: category?.isCertain ?? false,
    content,
    sentences,
    sideStages: await listSideStages(stage, cleanedText, content, sentences),
    themeScores,
    feelings: findFeelings(content),
    isSelfJudgment: hasSelfJudgment(content),
    hasHarmfulGoal:
      VENGEANCE.test(content) || (await hasHarmfulGoal(cleanedText, 'slots')),
  };
}
