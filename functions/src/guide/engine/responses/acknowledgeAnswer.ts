import {ANSWER_LEXICON, PHRASES} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {addPhrase} from '../phrasing';
import {findLostPerson} from '../reading/findLostPerson';
import type {Answer} from '../reading/UserMessage';
import type {Turn} from '../Turn';
import {
  findSpecificPool,
  getGeneralPool,
  getUnclearAnswerPool,
} from './acknowledgementPools';
import {reflectFacts, reflectWords} from './reflectWords';

const DEATH = compilePatterns(ANSWER_LEXICON.recentDeaths);
const HOSTILITY = compilePatterns([
  ...ANSWER_LEXICON.hostility,
  ...ANSWER_LEXICON.vengeance,
]);

function offerCondolence(turn: Turn, {content}: Answer): void {
  const person = findLostPerson(content);
  addPhrase(turn, person ? PHRASES.namedCondolence : PHRASES.condolence, {
    person: person ?? '',
  });
}

/** Says back what is safe to repeat, then responds as specifically as the answer's category allows. */
export function acknowledgeAnswer(turn: Turn, answer: Answer): void {
  // "I'll ruin his day" is a fear when it answers the question about a belief.
  if (
    answer.stage !== 'belief' &&
    answer.hasHarmfulGoal &&
    HOSTILITY.test(answer.content)
  ) {
    return addPhrase(turn, PHRASES.harmfulGoal);
  }
  if (
    !answer.isClear &&
    answer.feelings === null &&
    !answer.isSelfJudgment &&
    turn.message.kind !== 'correction'
  ) {
    reflectFacts(turn, answer, false);
    return addPhrase(turn, getUnclearAnswerPool(turn, answer));
  }
  const specificPool = findSpecificPool(turn, answer);
  const tellsOfDeath =
    turn.state.topic.track === 'grief'
      ? answer.stage === 'issue'
      : DEATH.test(answer.content) &&
        (specificPool === undefined || specificPool === PHRASES.terseExample);
  if (tellsOfDeath) {
    offerCondolence(turn, answer);
  } else {
    reflectWords(turn, answer, specificPool !== undefined);
  }
  // A correction has been acknowledged already, and general wording would add nothing.
  if (specificPool !== undefined || turn.message.kind !== 'correction') {
    addPhrase(turn, specificPool ?? getGeneralPool(turn, answer));
  }
}
