import {THEME_KEYWORDS} from '@sotto/content/lexicon';
import {THEME_IDS} from '@sotto/domain/themes';
import type {ThemeId} from '@sotto/domain/themes';

import {compilePatterns} from './words';

const WEAK_KEYWORD_WEIGHT = 0.15;

const KEYWORD_PATTERNS = Object.fromEntries(
  THEME_IDS.map(themeId => [
    themeId,
    {
      strong: compilePatterns(THEME_KEYWORDS[themeId].strong, 'g'),
      weak: compilePatterns(THEME_KEYWORDS[themeId].weak, 'g'),
    },
  ]),
);

/** 0 without a keyword of the theme, 1 for one strong keyword, and less for each further one. */
export function scoreKeywords(cleanedText: string, themeId: ThemeId): number {
  const {strong, weak} = KEYWORD_PATTERNS[themeId];
  const strongCount = new Set(cleanedText.match(strong)).size;
  const weakCount = new Set(cleanedText.replace(strong, '').match(weak)).size;
  return Math.sqrt(strongCount + weakCount * WEAK_KEYWORD_WEIGHT);
}
