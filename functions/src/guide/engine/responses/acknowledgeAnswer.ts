import {
  ANSWER_LEXICON,
  GUIDE_THEMES,
  PHRASES,
  SELF_JUDGMENT_WORDING,
  STAGE_WORDING,
  TRACK_WORDING,
} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {addPhrase, isPoolUnused, type Pool} from '../phrasing';
import {isTerse} from '../reading/messageParts';
import {findLostPerson} from '../reading/findLostPerson';
import type {Answer} from '../reading/UserMessage';
import {findCertainTheme} from '../topic';
import type {Turn} from '../Turn';
import {findCategory} from './findCategory';
import {reflectFacts, reflectWords} from './reflectWords';

const REMEMBRANCE = compilePatterns(ANSWER_LEXICON.remembrance);
const HOSTILITY = compilePatterns([
  ...ANSWER_LEXICON.hostility,
  ...ANSWER_LEXICON.vengeance,
]);

function findSpecificPool({state}: Turn, answer: Answer): Pool | undefined {
  const {track} = state.topic;
  const {kind, stage, content, categoryId, isSelfJudgment} = answer;
  const category = findCategory(answer);
  if (track === 'celebration' && stage !== 'aspiration') {
    return stage === 'issue' ? PHRASES.congratulation : undefined;
  }
  if (track === 'grief' && REMEMBRANCE.test(content)) {
    return PHRASES.remembrance;
  }
  if (stage === 'example' && isTerse(content) && categoryId !== 'constant') {
    return PHRASES.terseExample;
  }
  if (stage === 'example' && (kind === 'detail' || kind === 'goodNews')) {
    return PHRASES[kind];
  }
  if (stage === 'issue' && kind === 'aspiration') {
    return STAGE_WORDING.aspiration.acknowledgements;
  }
  const isUnanswered =
    stage === 'feeling' ? answer.feelings === null : category === undefined;
  return isSelfJudgment &&
    isUnanswered &&
    ['issue', 'feeling', 'belief'].includes(stage)
    ? SELF_JUDGMENT_WORDING
    : category?.responses;
}

function getGeneralPool(turn: Turn, {stage, themeScores}: Answer): Pool {
  const themeId = findCertainTheme(themeScores);
  if (
    stage === 'issue' &&
    themeId !== null &&
    isPoolUnused(turn, GUIDE_THEMES[themeId].openers)
  ) {
    return GUIDE_THEMES[themeId].openers;
  }
  return (
    TRACK_WORDING[turn.state.topic.track]?.acknowledgements[stage] ??
    STAGE_WORDING[stage].acknowledgements
  );
}

function offerCondolence(turn: Turn, {content}: Answer): void {
  const person = findLostPerson(content);
  addPhrase(turn, person ? PHRASES.namedCondolence : PHRASES.condolence, {
    person: person ?? '',
  });
}

/** Says back what is safe to repeat, then responds as specifically as the answer's category allows. */
export function acknowledgeAnswer(turn: Turn, answer: Answer): void {
  if (answer.hasHarmfulGoal && HOSTILITY.test(answer.content)) {
    return addPhrase(turn, PHRASES.harmfulGoal);
  }
  if (!answer.isClear && answer.feelings === null && !answer.isSelfJudgment) {
    reflectFacts(turn, answer, false);
    return addPhrase(turn, PHRASES.unclearAnswer);
  }
  const specificPool = findSpecificPool(turn, answer);
  if (turn.state.topic.track === 'grief' && answer.stage === 'issue') {
    offerCondolence(turn, answer);
  } else {
    reflectWords(turn, answer, specificPool !== undefined);
  }
  addPhrase(turn, specificPool ?? getGeneralPool(turn, answer));
}
