import {ANSWER_LEXICON} from '@sotto/content/guide';

import {scoreThemes} from '../../../text/classifyThemes';
import {hasHarmfulGoal} from '../../../text/hasHarmfulGoal';
import {compilePatterns} from '../../../text/words';
import {type DialogueState, isStage, type Stage, STAGES} from '../state';
import {hasIssue} from '../topic';
import {
  classifyCategory,
  classifyKind,
  type KindPrediction,
} from './classifyMessage';
import {getSituationLogit} from './contextLogits';
import {findFeelings, hasSelfJudgment} from './findFeelings';
import {findKeyClause} from './findKeyClause';
import {extractContent} from './messageParts';
import {createKeyMatcher} from './patterns';
import {readSentences} from './sentences';
import type {Answer} from './UserMessage';

const VENGEANCE = compilePatterns(ANSWER_LEXICON.vengeance);

const listCuedStages = createKeyMatcher(ANSWER_LEXICON.cues);

function selectStage(
  {answerKind: kind, isClearAnswer}: KindPrediction,
  {prompt, topic}: DialogueState,
): Stage {
  if (!hasIssue(topic) || (prompt === 'priority' && kind !== 'example')) {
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

export async function readAnswer(
  cleanedText: string,
  typedText: string,
  state: DialogueState,
): Promise<Answer> {
  const prediction = await classifyKind(cleanedText, state);
  const stage = selectStage(prediction, state);
  const themeScores = await scoreThemes(cleanedText);
  const category =
    stage === 'issue' || stage === 'example'
      ? await classifyCategory('situation', cleanedText, situationId =>
          getSituationLogit(situationId, themeScores, state.topic),
        )
      : await classifyCategory(stage, cleanedText);
  const content = extractContent(cleanedText);
  const sentences = await readSentences(content, typedText);
  // "On Friday" marks an example only in the past.
  const isPast = sentences.flat().some(({tags}) => tags.has('PastTense'));
  return {
    kind: prediction.answerKind,
    stage,
    isClear: prediction.isClearAnswer || !hasIssue(state.topic),
    categoryId: category?.id ?? null,
    isCategoryCertain: category?.isCertain ?? false,
    content,
    sentences,
    keyClause: await findKeyClause(content, typedText),
    cuedStages: listCuedStages(content).filter(
      cuedStage => cuedStage !== 'example' || isPast,
    ),
    themeScores,
    feelings: findFeelings(content),
    isSelfJudgment: hasSelfJudgment(content),
    hasHarmfulGoal:
      VENGEANCE.test(content) || (await hasHarmfulGoal(cleanedText, 'slots')),
  };
}
