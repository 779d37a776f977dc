import {THEME_IDS} from '@sotto/domain/themes';
import type {ThemeId} from '@sotto/domain/themes';

import {cleanText} from './cleanText';
import {createLoader} from './createLoader';
import {
  addBigrams,
  extractFeatures,
  loadClassifiers,
  predictProbabilities,
} from './linearClassifier';
import {mentionsMistreatment} from './mentionsMistreatment';

const LOGIT_PER_KEYWORD = 1;
/** "My mom died" must outweigh "my mom": the family passages are about living relatives. */
const LOGIT_PER_GRIEF_KEYWORD = 2.5;
export const TOP_THEME_COUNT = 3;

export interface ThemeScore {
  themeId: ThemeId;
  probability: number;
  /** At least 1 when the text has a strong keyword of the theme. */
  keywordScore: number;
}

const loadKeywords = createLoader(() => import('./themeKeywords'));

/**
 * The relationship and trust passages invite closeness, which is unsafe advice about an abuser.
 * Self-worth takes the best rank of the three. Their sum would also outrank a better theme.
 */
function redirectToSelfWorth(
  probabilities: Record<ThemeId, number>,
): Record<ThemeId, number> {
  const {relationship, trust} = probabilities;
  return {
    ...probabilities,
    relationship: 0,
    trust: 0,
    self_worth: Math.max(probabilities.self_worth, relationship, trust),
  };
}

/** Scores every theme, most probable first. */
export async function scoreThemes(text: string): Promise<ThemeScore[]> {
  const [cleanedText, {THEME_CLASSIFIER}, {scoreKeywords}] = await Promise.all([
    cleanText(text),
    loadClassifiers(),
    loadKeywords(),
  ]);
  const [features] = await extractFeatures([cleanedText]);
  const predictions = predictProbabilities(
    THEME_CLASSIFIER,
    addBigrams(features, cleanedText),
    themeId =>
      scoreKeywords(cleanedText, themeId) *
      (themeId === 'grief' ? LOGIT_PER_GRIEF_KEYWORD : LOGIT_PER_KEYWORD),
  );
  const probabilities = mentionsMistreatment(cleanedText)
    ? redirectToSelfWorth(predictions)
    : predictions;
  return THEME_IDS.map(themeId => ({
    themeId,
    probability: probabilities[themeId],
    keywordScore: scoreKeywords(cleanedText, themeId),
  })).sort((first, second) => second.probability - first.probability);
}

/** The three most probable themes, best first. */
export async function classifyThemes(text: string): Promise<ThemeId[]> {
  const scores = await scoreThemes(text);
  return scores.slice(0, TOP_THEME_COUNT).map(({themeId}) => themeId);
}
