import {GRAMMAR, WORDS} from '@sotto/content/lexicon';

import type {Slot} from '../extractSlots';
import {isNoun, PERSONS, readNounPhrase} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {getWord, hasTag, joinTokens} from './tokens';
import type {Clause} from './tokens';

const ARTICLES = ['the', 'this', 'these'];
const UNUSABLE_WORDS = new PhraseSet(
  GRAMMAR.genericNouns,
  GRAMMAR.roles,
  GRAMMAR.personPronouns,
  WORDS.insults,
);

/** "the garage" anywhere, or a bare plural after a preposition, as in "scared of needles". */
function startsNounPhrase(clause: Clause, index: number): boolean {
  return (
    ARTICLES.includes(getWord(clause, index)) ||
    (GRAMMAR.prepositions.includes(getWord(clause, index - 1)) &&
      (hasTag(clause, index, 'Plural') ||
        (isNoun(clause, index) && hasTag(clause, index + 1, 'Plural'))))
  );
}

function readTopic(clause: Clause, start: number): Slot[] {
  const end = readNounPhrase(clause, start);
  if (end === null || !isNoun(clause, end - 1) || isNoun(clause, end)) {
    return [];
  }
  const phrase = clause.slice(start, end);
  const needsComplement = GRAMMAR.complementStarters.includes(
    getWord(clause, end),
  );
  return needsComplement ||
    UNUSABLE_WORDS.occursIn(phrase) ||
    PERSONS.occursIn(phrase.slice(0, -1))
    ? []
    : [{type: 'topic', phrase: joinTokens(phrase)}];
}

/** Finds nouns outside the lexicon. They are often incidental, so they are a last resort. */
export function findNounPhrases(clause: Clause): Slot[] {
  return [...clause.keys()]
    .filter(index => startsNounPhrase(clause, index))
    .flatMap(index => readTopic(clause, index));
}
