import {SITUATIONS} from '@sotto/content/guide';
import {calculateSum} from '@sotto/domain/pacing';
import type {ThemeId} from '@sotto/domain/themes';

import {scoreThemes, type ThemeScore} from '../../../text/classifyThemes';
import {predictLabels} from './predictLabels';

const SITUATION_WEIGHT = 0.6;
/** Below this, the theme classifier's preference among a situation's themes is noise. */
const MIN_THEME_PROBABILITY = 0.02;

/** The situation's themes, or every theme when it has none. A probability of 0 rules a theme out. */
function listSituationScores(
  situationId: string,
  scores: ThemeScore[],
): ThemeScore[] {
  const themeIds = SITUATIONS[situationId]?.themeIds ?? [];
  const situationScores = scores
    .filter(
      ({themeId, probability}) => themeIds.includes(themeId) && probability > 0,
    )
    .map(score => ({
      ...score,
      probability: Math.max(score.probability, MIN_THEME_PROBABILITY),
    }));
  return situationScores.length > 0 ? situationScores : scores;
}

/**
 * The theme classifier learned from intentions, and misreads a story's incidental details. The
 * situation classifier learned from stories, so each situation shares its probability among its themes.
 */
export async function scoreMessageThemes(
  cleanedText: string,
): Promise<ThemeScore[]> {
  const scores = await scoreThemes(cleanedText);
  const {probabilities} = await predictLabels('situation', cleanedText);
  const shares = new Map<ThemeId, number>();
  for (const [situationId, situationProbability] of Object.entries(
    probabilities,
  )) {
    const situationScores = listSituationScores(situationId, scores);
    const total = calculateSum(
      situationScores.map(({probability}) => probability),
    );
    for (const {themeId, probability} of situationScores) {
      const share = (situationProbability * probability) / total;
      shares.set(themeId, (shares.get(themeId) ?? 0) + share);
    }
  }
  return scores
    .map(score => ({
      ...score,
      probability:
        (1 - SITUATION_WEIGHT) * score.probability +
        SITUATION_WEIGHT * (shares.get(score.themeId) ?? 0),
    }))
    .sort((first, second) => second.probability - first.probability);
}
