import {
  ANSWER_LEXICON,
  GUIDE_THEMES,
  PHRASES,
  SELF_JUDGMENT_WORDING,
  SITUATIONS,
  STAGE_WORDING,
  TRACK_WORDING,
} from '@sotto/content/guide';

import {capitalizeText, compilePatterns} from '../../../text/words';
import {
  addPhrase,
  addText,
  isPoolUnused,
  type Pool,
  preferPool,
} from '../phrasing';
import {isNegated} from '../reading/findFeelings';
import {formatInSecondPerson} from '../reading/clauses';
import type {Answer} from '../reading/readAnswer';
import {findWish} from '../reading/findGoal';
import {findBeliefQuote, findEcho, findMirror} from '../reading/reflections';
import type {Stage} from '../state';
import {findCertainTheme} from '../topic';
import type {Turn} from '../Turn';
import {isEvident} from './recordAnswer';

const HOSTILITY = compilePatterns(ANSWER_LEXICON.hostility);
const SITUATION_MATCHERS = SITUATIONS.map(situation => ({
  ...situation,
  pattern: compilePatterns(situation.patterns),
}));

function listSituationPools({content}: Answer, stage: Stage): Pool[] {
  return SITUATION_MATCHERS.filter(({stages, pattern}) => {
    const match = stages.includes(stage) ? pattern.exec(content) : null;
    return (
      match !== null &&
      (stage === 'protection' ||
        stage === 'belief' ||
        !isNegated(content, match.index))
    );
  }).map(({responses}) => responses);
}

/** Most specific first. */
function listSpecificPools(turn: Turn, answer: Answer, stage: Stage): Pool[] {
  const {track} = turn.state.topic;
  const judgmentPools =
    answer.isSelfJudgment && stage !== 'origin' && stage !== 'protection'
      ? [SELF_JUDGMENT_WORDING]
      : [];
  if (stage === 'aspiration' || track === 'celebration') {
    return [];
  }
  const feelingPools = answer.feelings ? [answer.feelings.responses] : [];
  const situationPools =
    track === 'grief' && stage === 'example'
      ? []
      : listSituationPools(answer, stage);
  if (stage === 'feeling') {
    return [...judgmentPools, ...feelingPools, ...situationPools];
  }
  return [
    ...judgmentPools,
    ...situationPools,
    ...(stage === 'example' ? feelingPools : []),
  ];
}

function getGeneralPool(turn: Turn, answer: Answer, stage: Stage): Pool {
  const {track, isConcluded} = turn.state.topic;
  const {acknowledgements} = STAGE_WORDING[stage];
  if (track !== 'pattern') {
    return TRACK_WORDING[track].acknowledgements;
  }
  const themeId = findCertainTheme(answer.themeScores);
  if (
    stage === 'issue' &&
    themeId !== null &&
    isPoolUnused(turn, GUIDE_THEMES[themeId].openers)
  ) {
    return preferPool(turn, GUIDE_THEMES[themeId].openers, acknowledgements);
  }
  if (
    stage === 'issue' &&
    answer.feelings &&
    isPoolUnused(turn, answer.feelings.responses)
  ) {
    return answer.feelings.responses;
  }
  if (isConcluded && (stage === 'issue' || stage === 'example')) {
    return PHRASES.presence;
  }
  return isEvident(answer, stage) || stage === 'issue'
    ? acknowledgements
    : PHRASES.neutral;
}

function reflectWords(turn: Turn, answer: Answer, stage: Stage): void {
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
  } else if (
    stage === 'belief' &&
    quote !== null &&
    isEvident(answer, stage) &&
    topic.track === 'pattern'
  ) {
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

/** Says back what is safe to repeat, then responds to it as specifically as the lexicons allow. */
export function acknowledgeAnswer(
  turn: Turn,
  answer: Answer,
  stage: Stage,
): void {
  if (answer.hasHarmfulGoal && HOSTILITY.test(answer.content)) {
    return addPhrase(turn, PHRASES.harmfulGoal);
  }
  reflectWords(turn, answer, stage);
  const specificPool = listSpecificPools(turn, answer, stage).find(
    pool => pool === SELF_JUDGMENT_WORDING || isPoolUnused(turn, pool),
  );
  addPhrase(turn, specificPool ?? getGeneralPool(turn, answer, stage));
}
