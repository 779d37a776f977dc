import type {SlotType} from '@sotto/content/frames';
import {THEME_TOPICS} from '@sotto/content/lexicon';
import type {ThemeId} from '@sotto/domain/themes';

import {listContentStems} from '../contentStems';
import type {Slot} from '../extractSlots';
import {compilePatterns} from '../words';
import {hasOtherSubject} from './polarity';
import {joinWords} from './tokens';
import type {Clause} from './tokens';

const NEGATIVE_PREFIX = /^(?:un|dis|in|im)/;

interface Rule {
  type: SlotType;
  phrase: string;
  pattern: RegExp;
}

/** For each theme, and for "any" theme, authored phrases with the wording that calls for each. */
const RULES: Record<string, Rule[]> = Object.fromEntries(
  Object.entries(THEME_TOPICS).map(([themeId, patternsByType]) => [
    themeId,
    Object.entries(patternsByType).flatMap(([type, patternsByPhrase]) =>
      Object.entries<string>(patternsByPhrase).map(([phrase, pattern]) => ({
        type: type as SlotType,
        phrase,
        pattern: compilePatterns([pattern]),
      })),
    ),
  ]),
);

/** The rule's phrase if `clause` has its wording about the user. {word} is the group `word`. */
function applyRule({pattern, phrase}: Rule, clause: Clause): string[] {
  const match = pattern.exec(joinWords(clause));
  if (match === null) {
    return [];
  }
  const start = match.input.slice(0, match.index).split(' ').length - 1;
  return /\b(?:me|my)\b/.test(match[0]) || !hasOtherSubject(clause, start)
    ? [phrase.replace('{word}', match.groups?.word ?? '')]
    : [];
}

/** Finds authored phrases that answer the user's wording, those with a word of theirs first. */
export function findThemeTopics(
  clauses: readonly Clause[],
  themeId: ThemeId,
): Slot[] {
  // "Motivated" is the word of someone who wrote "unmotivated".
  const userStems = listContentStems(joinWords(clauses.flat())).flatMap(
    stem => [stem, stem.replace(NEGATIVE_PREFIX, '')],
  );
  return [...RULES.any, ...RULES[themeId]]
    .flatMap(rule =>
      clauses
        .flatMap(clause => applyRule(rule, clause))
        .map(phrase => ({...rule, phrase})),
    )
    .map(({type, phrase}) => ({
      type,
      phrase,
      isInferred: true,
      isParaphrase: !listContentStems(phrase.toLowerCase()).some(stem =>
        userStems.includes(stem),
      ),
    }))
    .sort(
      (first, second) =>
        Number(first.isParaphrase) - Number(second.isParaphrase),
    );
}
