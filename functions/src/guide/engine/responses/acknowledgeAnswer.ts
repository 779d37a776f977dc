import {
  ANSWER_LEXICON,
  GUIDE_THEMES,
  PHRASES,
  SELF_JUDGMENT_WORDING,
  SITUATIONS,
  STAGE_WORDING,
  TRACK_WORDING,
} from '@sotto/content/guide';

import {compilePatterns} from '../../../text/words';
import {addPhrase, isPoolUnused, type Pool, preferPool} from '../phrasing';
import {isNegated} from '../reading/findFeelings';
import type {Answer} from '../reading/readAnswer';
import type {Stage} from '../state';
import {findCertainTheme} from '../topic';
import type {Turn} from '../Turn';
import {reflectWords} from './reflectWords';
import {hasCue} from './selectAnsweredStage';

const MIN_HARDSHIP_PROBABILITY = 0.45;

const REMEMBRANCE = compilePatterns(ANSWER_LEXICON.remembrance);
const HOSTILITY = compilePatterns([
  ...ANSWER_LEXICON.hostility,
  ...ANSWER_LEXICON.vengeance,
]);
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
  if (track === 'grief' && REMEMBRANCE.test(answer.content)) {
    return [PHRASES.remembrance];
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

/** False for a plain fact such as "it is in April", after which sympathy would ring false. */
function isHardship({labelProbabilities}: Answer): boolean {
  const {issue, example, feeling, belief, origin} = labelProbabilities;
  return (
    issue + example + feeling + belief + origin >= MIN_HARDSHIP_PROBABILITY
  );
}

function getGeneralPool(turn: Turn, answer: Answer, stage: Stage): Pool {
  const {track} = turn.state.topic;
  const {acknowledgements} = STAGE_WORDING[stage];
  const trackPool =
    track === 'pattern' ? undefined : TRACK_WORDING[track].acknowledgements;
  if (trackPool !== undefined && stage !== 'aspiration') {
    return trackPool;
  }
  if (stage !== 'issue') {
    return stage === 'example' && !isHardship(answer)
      ? PHRASES.neutral
      : acknowledgements;
  }
  if (answer.clauses.length === 1 && hasCue(answer, 'aspiration')) {
    return STAGE_WORDING.aspiration.acknowledgements;
  }
  const themeId = findCertainTheme(answer.themeScores);
  if (themeId !== null && isPoolUnused(turn, GUIDE_THEMES[themeId].openers)) {
    return preferPool(turn, GUIDE_THEMES[themeId].openers, acknowledgements);
  }
  const fallbackPool = isHardship(answer)
    ? acknowledgements
    : PHRASES.neutralOpening;
  return answer.feelings?.responses ?? fallbackPool;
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
  const specificPools = listSpecificPools(turn, answer, stage);
  const specificPool =
    specificPools.find(
      pool => pool === SELF_JUDGMENT_WORDING || isPoolUnused(turn, pool),
    ) ?? specificPools.find(pool => pool.length > 1);
  addPhrase(turn, specificPool ?? getGeneralPool(turn, answer, stage));
}
