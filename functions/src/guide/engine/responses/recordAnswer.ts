import {ANSWER_LEXICON} from '@sotto/content/guide';

import {compilePatterns, splitWords} from '../../../text/words';
import type {Answer} from '../reading/readAnswer';
import {findAspiration, findWish, isWelcomeQuality} from '../reading/findGoal';
import {
  findBeliefQuote,
  findIssueStatement,
  findMirror,
  findOrigin,
} from '../reading/reflections';
import {
  type DialogueState,
  isStage,
  type Stage,
  STAGES,
  type Topic,
} from '../state';
import {addThemeEvidence, closeStages, hasIssue} from '../topic';

/** Added to the classifier's probability of a stage. */
const ASKED_BONUS = 0.45;
const CUE_BONUS = 0.35;
const CLOSED_STAGE_WEIGHT = 0.8;
const MIN_EVIDENT_PROBABILITY = 0.15;
const MAX_FEELING_WORD_COUNT = 6;
const MIN_SUMMARY_STAGE_COUNT = 3;
const MIN_UNASKED_PROBABILITY = 0.5;

/** To ask what abuse or a loved one's illness has been good for would be cruel. */
const UNTRACEABLE = compilePatterns(ANSWER_LEXICON.untraceable);

function hasCue(answer: Answer, stage: Stage): boolean {
  const implicitCues: Partial<Record<Stage, boolean>> = {
    feeling: answer.feelings !== null,
    belief: answer.isSelfJudgment,
    aspiration:
      findWish(answer.clauses) !== null ||
      (answer.clauses.length === 1 && isWelcomeQuality(answer.clauses[0])),
  };
  return answer.cuedStages.includes(stage) || (implicitCues[stage] ?? false);
}

/** False when only the question suggests that the message answers it. */
export function isEvident(answer: Answer, stage: Stage): boolean {
  return (
    hasCue(answer, stage) ||
    answer.labelProbabilities[stage] >= MIN_EVIDENT_PROBABILITY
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
    answer.labelProbabilities[stage] *
      (topic.closedStages.includes(stage) ? CLOSED_STAGE_WEIGHT : 1) +
    (stage === prompt ? ASKED_BONUS : 0) +
    (hasCue(answer, stage) ? CUE_BONUS : 0);
  const [bestStage = 'issue'] = STAGES.filter(
    stage =>
      stage === prompt ||
      hasCue(answer, stage) ||
      answer.labelProbabilities[stage] >= MIN_UNASKED_PROBABILITY,
  ).sort((first, second) => getScore(second) - getScore(first));
  // A general description is the closest that many users come to an example.
  return bestStage === 'issue' && prompt === 'example' ? prompt : bestStage;
}

/** A feeling or a label in the opening message describes the issue, and is still worth asking about. */
function listToldStages(answer: Answer, mainStage: Stage): Stage[] {
  const isBareIssue =
    mainStage === 'issue' && !answer.cuedStages.includes('example');
  const sideStages: Record<Stage, boolean> = {
    issue: false,
    example: answer.cuedStages.includes('example'),
    feeling:
      hasCue(answer, 'feeling') &&
      !isBareIssue &&
      ['issue', 'example', 'belief'].includes(mainStage),
    belief:
      answer.cuedStages.includes('belief') &&
      ['issue', 'example', 'feeling'].includes(mainStage),
    origin: answer.cuedStages.includes('origin'),
    protection:
      answer.cuedStages.includes('protection') && mainStage !== 'issue',
    aspiration: answer.cuedStages.includes('aspiration'),
  };
  return STAGES.filter(stage => stage === mainStage || sideStages[stage]);
}

function takeNotes(
  topic: Topic,
  answer: Answer,
  mainStage: Stage,
  toldStages: Stage[],
): void {
  const {clauses, feelings} = answer;
  topic.hasSelfJudgment ||=
    answer.isSelfJudgment &&
    !['origin', 'protection', 'aspiration'].includes(mainStage);
  if (mainStage === 'issue' && topic.issue === null) {
    topic.issue = findIssueStatement(clauses);
    topic.issueMirror = findMirror(clauses);
  }
  if (
    feelings !== null &&
    (mainStage === 'feeling' ||
      (topic.feeling === null &&
        ['issue', 'example', 'belief'].includes(mainStage)))
  ) {
    topic.feeling = feelings.phrase;
  }
  if (
    toldStages.includes('belief') &&
    isEvident(answer, 'belief') &&
    !answer.isSelfJudgment
  ) {
    topic.belief = findBeliefQuote(clauses) ?? topic.belief;
  }
  if (
    toldStages.includes('origin') &&
    isEvident(answer, 'origin') &&
    (mainStage === 'origin' || topic.origin === null)
  ) {
    topic.origin = findOrigin(clauses);
  }
  if (
    !answer.hasHarmfulGoal &&
    (mainStage === 'issue' || toldStages.includes('aspiration'))
  ) {
    topic.goal =
      (mainStage === 'aspiration'
        ? findAspiration(clauses)
        : findWish(clauses)) ?? topic.goal;
  }
}

/** Notes everything that the answer tells, so that none of it is asked for again. */
export function recordAnswer(
  topic: Topic,
  answer: Answer,
  mainStage: Stage,
): void {
  const toldStages = listToldStages(answer, mainStage);
  if (!topic.isConcluded || !hasIssue(topic)) {
    addThemeEvidence(
      topic,
      mainStage === 'issue' && hasIssue(topic) ? 'example' : mainStage,
      answer.themeScores,
    );
  }
  // A user who answers with a later stage has moved on from the question.
  const passedStages = topic.askedStages.filter(
    stage => STAGES.indexOf(stage) < STAGES.indexOf(mainStage),
  );
  const isComplete =
    mainStage === 'aspiration' &&
    hasCue(answer, mainStage) &&
    topic.closedStages.length >= MIN_SUMMARY_STAGE_COUNT;
  closeStages(topic, ...toldStages, ...(isComplete ? STAGES : passedStages));
  if (UNTRACEABLE.test(answer.content)) {
    closeStages(topic, 'origin', 'protection');
  }
  takeNotes(topic, answer, mainStage, toldStages);
}
