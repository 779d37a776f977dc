import {ANSWER_LEXICON} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import type {Answer} from '../reading/readAnswer';
import {findAspiration, findWish} from '../reading/findGoal';
import {
  findBeliefQuote,
  findIssueStatement,
  findMirror,
  findOrigin,
} from '../reading/reflections';
import {type Stage, STAGES, type Topic} from '../state';
import {addThemeEvidence, closeStages, hasIssue} from '../topic';
import {hasCue, isEvident} from './selectAnsweredStage';

const MIN_SUMMARY_STAGE_COUNT = 3;

/** To ask what abuse or a loved one's illness has been good for would be cruel. */
const UNTRACEABLE = compilePatterns(ANSWER_LEXICON.untraceable);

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
