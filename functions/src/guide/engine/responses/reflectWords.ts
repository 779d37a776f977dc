import {PHRASES} from '@sotto/content/guide';

import {capitalizeText} from '../../../text/words';
import {addPhrase, addText} from '../phrasing';
import {findWish} from '../reading/findGoal';
import {formatInSecondPerson} from '../reading/formatSentence';
import type {Answer} from '../reading/UserMessage';
import {
  findBeliefQuote,
  findNounPhrase,
  findFeelingImage,
  restateMessage,
  restatePurpose,
} from '../reading/reflections';
import type {Turn} from '../Turn';

/** Before a specific response, a longer mirror would only pad the reply. */
const MAX_BRIEF_WORD_COUNT = 14;

export function reflectFacts(
  turn: Turn,
  {sentences}: Answer,
  hasSpecificResponse: boolean,
): void {
  const wish = findWish(sentences);
  const clause = restateMessage(sentences);
  const echo = findNounPhrase(sentences);
  if (hasSpecificResponse && sentences.flat().length > MAX_BRIEF_WORD_COUNT) {
    return;
  }
  if (clause !== null) {
    addPhrase(turn, PHRASES.mirror, {clause});
  } else if (echo !== null) {
    addText(turn, `${capitalizeText(echo)}.`);
  } else if (wish !== null && wish === turn.state.topic.goal) {
    addPhrase(turn, PHRASES.wish, {goal: formatInSecondPerson(wish)});
  }
}

function reflectPurpose(turn: Turn, {sentences, categoryId}: Answer): void {
  const clause = restatePurpose(sentences);
  const quote = findBeliefQuote(sentences);
  if (clause !== null) {
    addText(turn, `${capitalizeText(clause)}.`);
  } else if (quote !== null && categoryId === null) {
    addPhrase(turn, PHRASES.protectiveRule, {quote});
  }
}

/** Says the answer back, or nothing when it is not safe to repeat. The summary says an aspiration back. */
export function reflectWords(
  turn: Turn,
  answer: Answer,
  hasSpecificResponse: boolean,
): void {
  const {stage, sentences, feelings, isSelfJudgment, categoryId} = answer;
  const quote = isSelfJudgment ? null : findBeliefQuote(sentences);
  const image = isSelfJudgment ? null : findFeelingImage(sentences);
  if (stage === 'feeling' && feelings && categoryId !== 'reliefThenPain') {
    addPhrase(turn, PHRASES.feeling, {feeling: feelings.phrase});
  } else if (stage === 'feeling' && image !== null) {
    addText(turn, `${capitalizeText(image)}.`);
  } else if (stage === 'protection' && categoryId !== 'none') {
    reflectPurpose(turn, answer);
  } else if (stage === 'belief' && quote !== null) {
    addPhrase(turn, PHRASES.belief, {quote});
  } else if (
    ['issue', 'example', 'origin'].includes(stage) &&
    !isSelfJudgment &&
    categoryId !== 'abuse'
  ) {
    reflectFacts(turn, answer, hasSpecificResponse);
  }
}
