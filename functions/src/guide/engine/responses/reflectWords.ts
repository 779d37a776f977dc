import {PHRASES} from '@sotto/content/guide';

import {capitalizeText} from '../../../text/words';
import {addPhrase, addText} from '../phrasing';
import {formatInSecondPerson} from '../reading/clauses';
import {findWish} from '../reading/findGoal';
import type {Answer} from '../reading/readAnswer';
import {findBeliefQuote, findEcho, findMirror} from '../reading/reflections';
import type {Stage} from '../state';
import type {Turn} from '../Turn';

/** Says back one part of the answer, or nothing when no part is safe to repeat. */
export function reflectWords(turn: Turn, answer: Answer, stage: Stage): void {
  const {topic} = turn.state;
  const {clauses, feelings, isSelfJudgment} = answer;
  const quote = findBeliefQuote(clauses);
  const clause = findMirror(clauses);
  const echo = findEcho(clauses);
  if (isSelfJudgment) {
    return;
  }
  if (stage === 'feeling' && feelings !== null) {
    addPhrase(turn, PHRASES.feeling, {feeling: feelings.phrase});
  } else if (stage === 'belief' && quote !== null && topic.track !== 'grief') {
    addPhrase(turn, PHRASES.belief, {quote});
  } else if (
    ['issue', 'example', 'feeling', 'origin'].includes(stage) &&
    clause !== null
  ) {
    addPhrase(turn, PHRASES.mirror, {clause});
  } else if (
    ['issue', 'example', 'origin', 'protection'].includes(stage) &&
    echo !== null
  ) {
    addText(turn, `${capitalizeText(echo)}.`);
  } else if (
    stage === 'issue' &&
    topic.goal !== null &&
    topic.goal === findWish(clauses)
  ) {
    addPhrase(turn, PHRASES.wish, {goal: formatInSecondPerson(topic.goal)});
  }
}
