import type {SlotType} from '@sotto/content/frames';
import {THEME_TOPICS} from '@sotto/content/lexicon';
import type {ThemeId} from '@sotto/domain/themes';

import type {Slot} from '../extractSlots';
import {getStem, splitWords} from '../words';

/** Finds words that are topics only within a theme, such as "time" in stress or "bed" in sleep. */
export function findThemeTopics(cleanedText: string, themeId: ThemeId): Slot[] {
  const stems = splitWords(cleanedText).map(getStem);
  return Object.entries(THEME_TOPICS[themeId]).flatMap(
    ([type, phrasesByWord]) =>
      Object.entries<string>(phrasesByWord)
        .filter(([word]) => stems.includes(getStem(word)))
        .map(([, phrase]) => ({
          type: type as SlotType,
          phrase,
          isInferred: true,
        })),
  );
}
