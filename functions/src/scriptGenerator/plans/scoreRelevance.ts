import {PASSAGE_CUES} from '@sotto/content/lexicon';

import {listContentStems} from '../../text/contentStems';
import {memoize} from '../../text/memoize';
import {compilePatterns} from '../../text/words';

/** Outweighs the random part of a passage's rank, but not its having been heard. */
const CUE_SCORE = 0.35;
const SHARED_STEMS = {score: 0.08, maxCount: 2};
/** More than the themes have passages and lines. */
const MAX_CACHED_TEXT_COUNT = 5000;

/** By theme: the id or wording of text that assumes a particular case, and the case's wording. */
const CUES = new Map(
  Object.entries(PASSAGE_CUES).map(([themeId, cues]) => [
    themeId,
    Object.entries(cues).map(([authored, intention]) => ({
      authored: compilePatterns([authored]),
      intention: compilePatterns([intention]),
    })),
  ]),
);

const listStems = memoize(
  text => new Set(listContentStems(text.toLowerCase())),
  MAX_CACHED_TEXT_COUNT,
);

/** Positive when `authoredText` speaks of the user's case, negative when it assumes another. */
export function scoreRelevance(
  themeId: string,
  authoredText: string,
  intentionText: string,
): number {
  const authoredStems = listStems(authoredText);
  const sharedCount = [...listStems(intentionText)].filter(stem =>
    authoredStems.has(stem),
  ).length;
  const stemScore =
    Math.min(sharedCount, SHARED_STEMS.maxCount) * SHARED_STEMS.score;
  const cue = CUES.get(themeId)?.find(({authored}) =>
    authored.test(authoredText),
  );
  if (cue === undefined) {
    return stemScore;
  }
  return (
    stemScore + (cue.intention.test(intentionText) ? CUE_SCORE : -CUE_SCORE)
  );
}
