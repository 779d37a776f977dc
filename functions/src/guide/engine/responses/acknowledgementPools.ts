import {
  ANSWER_LEXICON,
  GUIDE_THEMES,
  PHRASES,
  SELF_JUDGMENT_WORDING,
  STAGE_WORDING,
  TRACK_WORDING,
} from '@sotto/content/guide';

import {isPositiveText} from '../../../text/isPositiveText';
import {compilePatterns, splitWords} from '../../../text/words';
import {isPoolUnused, type Pool} from '../phrasing';
import {isTerse} from '../reading/messageParts';
import type {Answer} from '../reading/UserMessage';
import type {Stage} from '../state';
import {findCertainTheme} from '../topic';
import type {Turn} from '../Turn';
import {findCategory} from './findCategory';

const REMEMBRANCE = compilePatterns(ANSWER_LEXICON.remembrance);

/** A theme's opener says what the trouble is, which is worse than general wording when it is wrong. */
const MIN_OPENER_PROBABILITY = 0.92;
const MAX_NEUTRAL_WORD_COUNT = 5;
const EARLY_STAGES: Stage[] = ['issue', 'example', 'feeling'];

/** A word or two give no ground for the stage's own wording. */
const TERSE_POOLS: Partial<Record<Stage, Pool>> = {
  origin: PHRASES.terseOrigin,
  protection: PHRASES.terseAnswer,
};

export function findSpecificPool(
  {state}: Turn,
  answer: Answer,
): Pool | undefined {
  const {track} = state.topic;
  const {kind, stage, content, categoryId, isSelfJudgment} = answer;
  const category = findCategory(answer);
  if (track === 'celebration' && stage !== 'aspiration') {
    return stage === 'issue' ? PHRASES.congratulation : undefined;
  }
  if (track === 'grief' && REMEMBRANCE.test(content)) {
    return PHRASES.remembrance;
  }
  if (
    stage === 'example' &&
    isTerse(content) &&
    categoryId !== 'constant' &&
    kind !== 'goodNews' &&
    track === 'pattern'
  ) {
    return PHRASES.terseExample;
  }
  if (stage === 'example' && (kind === 'detail' || kind === 'goodNews')) {
    return track === 'grief' ? PHRASES.griefDetail : PHRASES[kind];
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

/** For an issue that is told as an example or a wish, or whose theme is clear. */
function findIssuePool(turn: Turn, answer: Answer): Pool | undefined {
  const {goal, issue} = turn.state.topic;
  const themeId = findCertainTheme(answer.themeScores);
  if (answer.kind === 'example') {
    return STAGE_WORDING.example.acknowledgements;
  }
  if (goal !== null && issue === null) {
    return STAGE_WORDING.aspiration.acknowledgements;
  }
  return themeId !== null &&
    answer.themeScores[0].probability >= MIN_OPENER_PROBABILITY &&
    isPoolUnused(turn, GUIDE_THEMES[themeId].openers)
    ? GUIDE_THEMES[themeId].openers
    : undefined;
}

/** Sympathy suits only a message that names a trouble. Later in the story, a doubtful answer is often an aside. */
export function getUnclearAnswerPool(
  {state}: Turn,
  {content, stage}: Answer,
): Pool {
  if (state.topic.track === 'celebration') {
    return PHRASES.goodNews;
  }
  return !EARLY_STAGES.includes(stage) || isPositiveText(content)
    ? PHRASES.neutralAnswer
    : PHRASES.unclearAnswer;
}

/** The general wording of the first stages is sympathetic, and a brief answer may give no ground for that. */
function isNeutral({stage, content, feelings}: Answer): boolean {
  return (
    EARLY_STAGES.includes(stage) &&
    feelings === null &&
    splitWords(content).length <= MAX_NEUTRAL_WORD_COUNT &&
    isPositiveText(content)
  );
}

export function getGeneralPool(turn: Turn, answer: Answer): Pool {
  const {stage, content} = answer;
  return (
    (stage === 'issue' ? findIssuePool(turn, answer) : undefined) ??
    (isTerse(content) ? TERSE_POOLS[stage] : undefined) ??
    TRACK_WORDING[turn.state.topic.track]?.acknowledgements[stage] ??
    (isNeutral(answer) ? PHRASES.neutralAnswer : undefined) ??
    STAGE_WORDING[stage].acknowledgements
  );
}
