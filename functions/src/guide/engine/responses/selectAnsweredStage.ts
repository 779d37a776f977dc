import {ANSWER_LEXICON} from '@sotto/content/guide';

import {splitWords} from '../../../text/words';
import {findWish, isWelcomeQuality} from '../reading/findGoal';
import {createKeyMatcher} from '../reading/patterns';
import type {Answer} from '../reading/readAnswer';
import {type DialogueState, isStage, type Stage, STAGES} from '../state';
import {hasIssue} from '../topic';

/** Added to the classifier's probability of a stage. */
const ASKED_BONUS = 0.45;
const CUE_BONUS = 0.35;
const CLOSED_STAGE_WEIGHT = 0.8;
const MIN_EVIDENT_PROBABILITY = 0.15;
const MIN_UNASKED_PROBABILITY = 0.5;
const MAX_FEELING_WORD_COUNT = 6;

const listShapedStages = createKeyMatcher(ANSWER_LEXICON.shapes);

export function hasCue(answer: Answer, stage: Stage): boolean {
  const implicitCues: Partial<Record<Stage, boolean>> = {
    feeling: answer.feelings !== null,
    belief: answer.isSelfJudgment,
    // "I want to jump out of my skin" is a feeling in the form of a wish.
    aspiration:
      (findWish(answer.clauses) !== null &&
        answer.labelProbabilities.aspiration >
          answer.labelProbabilities.feeling) ||
      (answer.clauses.length === 1 && isWelcomeQuality(answer.clauses[0])),
  };
  return answer.cuedStages.includes(stage) || (implicitCues[stage] ?? false);
}

/** The classifier alone takes many plain remarks for a belief or an origin, so these two also need typical wording. */
function getProbability(answer: Answer, stage: Stage): number {
  const shapedStages: Stage[] = listShapedStages(answer.content);
  return stage in ANSWER_LEXICON.shapes && !shapedStages.includes(stage)
    ? 0
    : answer.labelProbabilities[stage];
}

/** False when only the question suggests that the message answers it. */
export function isEvident(answer: Answer, stage: Stage): boolean {
  return (
    hasCue(answer, stage) ||
    getProbability(answer, stage) >= MIN_EVIDENT_PROBABILITY
  );
}

/** The stage that was asked about, unless the message is clearly about another one. */
export function selectAnsweredStage(
  {prompt, topic}: DialogueState,
  answer: Answer,
): Stage {
  if (
    !hasIssue(topic) ||
    (prompt === 'priority' && answer.cuedStages.length === 0)
  ) {
    return 'issue';
  }
  if (topic.track === 'celebration' && isStage(prompt)) {
    return answer.cuedStages.includes('aspiration') ? 'aspiration' : prompt;
  }
  const isOnlyFeeling =
    answer.feelings !== null &&
    !hasCue(answer, 'belief') &&
    splitWords(answer.content).length <= MAX_FEELING_WORD_COUNT;
  if (prompt === 'belief' && isOnlyFeeling) {
    return 'feeling';
  }
  const getScore = (stage: Stage): number =>
    getProbability(answer, stage) *
      (topic.closedStages.includes(stage) ? CLOSED_STAGE_WEIGHT : 1) +
    (stage === prompt ? ASKED_BONUS : 0) +
    (hasCue(answer, stage) ? CUE_BONUS : 0);
  const [bestStage = 'issue'] = STAGES.filter(
    stage =>
      stage === prompt ||
      hasCue(answer, stage) ||
      getProbability(answer, stage) >= MIN_UNASKED_PROBABILITY,
  ).sort((first, second) => getScore(second) - getScore(first));
  // A general description is the closest that many users come to an example.
  return bestStage === 'issue' && prompt === 'example' ? prompt : bestStage;
}
