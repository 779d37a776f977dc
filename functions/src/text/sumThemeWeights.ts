import {THEME_CLASSIFIER} from '@sotto/content/classifiers';
import {calculateSum} from '@sotto/domain/pacing';
import type {ThemeId} from '@sotto/domain/themes';

import {listContentStems} from './contentStems';

/** How strongly the words of `text` speak for the theme, in the theme classifier's weights. */
export function sumThemeWeights(text: string, themeId: ThemeId): number {
  const {stemWeights} = THEME_CLASSIFIER[themeId];
  return calculateSum(
    listContentStems(text.toLowerCase())
      .filter(stem => Object.hasOwn(stemWeights, stem))
      .map(stem => Math.max(0, stemWeights[stem])),
  );
}
