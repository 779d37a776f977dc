import type {ThemeId} from '@sotto/domain/themes';

import {scoreThemes} from '../../text/classifyThemes';
import type {Intention} from '../readIntention';

/** Words about one's own worth suit a session on any theme. */
const UNIVERSAL_THEME: ThemeId = 'self_worth';
const MIN_RELATED_PROBABILITY = 0.12;
/** Below this, and without a strong keyword, a text is about no theme in particular. */
const MIN_SPECIFIC_PROBABILITY = 0.4;

/** True when a focus or an affirmation belongs in a session for `intention`. */
export async function isRelatedText(
  text: string,
  {themes}: Intention,
): Promise<boolean> {
  const scores = await scoreThemes(text);
  const [topScore] = scores;
  const isGeneral =
    topScore.keywordScore < 1 &&
    topScore.probability < MIN_SPECIFIC_PROBABILITY;
  const relatedThemes = [...themes, UNIVERSAL_THEME];
  return (
    isGeneral ||
    scores.some(
      ({themeId, probability}) =>
        relatedThemes.includes(themeId) &&
        probability >= MIN_RELATED_PROBABILITY,
    )
  );
}
