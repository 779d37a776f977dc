import {GRAMMAR, TOPICS} from '@sotto/content/lexicon';

import {readNounPhrase} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {readShortClause} from './shortClauses';
import {getWord, joinWords, NUMBER} from './tokens';
import type {Clause} from './tokens';

const MAX_PHRASE_WORD_COUNT = 10;

const PREPOSITIONS = new PhraseSet(GRAMMAR.prepositions);
const ADVERBS = new PhraseSet(GRAMMAR.adverbs);
const FREQUENCY_UNITS = new PhraseSet(GRAMMAR.frequencyUnits);
/** Endings that need no complement. */
const FINAL_PHRASES = new PhraseSet(
  GRAMMAR.standaloneVerbs,
  TOPICS.plain.state,
  TOPICS.plain.quality,
  ['myself'],
);

/** "three mornings a week" */
function readFrequency(clause: Clause, start: number): number | null {
  return NUMBER.test(getWord(clause, start))
    ? FREQUENCY_UNITS.findEnd(clause, start + 1)
    : null;
}

/** "I love" after "a job" */
function readRelativeClause(clause: Clause, start: number): number | null {
  const followsIndefinite =
    /\b(?:an?|someone|something|people|friends|work)\b/.test(
      joinWords(clause.slice(Math.max(0, start - 3), start)),
    );
  return followsIndefinite ? readShortClause('relative', clause, start) : null;
}

function readAdjunct(clause: Clause, start: number): number | null {
  const isSecondAdverb =
    getWord(clause, start) === 'and' &&
    getWord(clause, start - 1).endsWith('ly') &&
    getWord(clause, start + 1).endsWith('ly');
  const objectStart = PREPOSITIONS.findEnd(clause, start);
  const objectEnd =
    objectStart === null ? null : readNounPhrase(clause, objectStart);
  return (
    objectEnd ??
    ADVERBS.findEnd(clause, isSecondAdverb ? start + 1 : start) ??
    readFrequency(clause, start) ??
    readRelativeClause(clause, start)
  );
}

/** True for "get my insurer" and "find the courage", which an infinitive completes. */
function isCausative(phrase: Clause): boolean {
  return /^(?:(?:get|getting|help|use) (?:my|our)|\w+ the) /.test(
    joinWords(phrase),
  );
}

/** False when cutting at `end` would leave a fragment, such as "talk" from "talk to him". */
function isCompletePhrase(clause: Clause, start: number, end: number): boolean {
  const phrase = clause.slice(start, end);
  const nextWord = getWord(clause, end);
  const lastWords = phrase.slice(-3).map(({word}) => word);
  if (GRAMMAR.finiteVerbs.includes(nextWord)) {
    // The phrase ends the subject in "trying to find a job is hard".
    return clause[0].word.endsWith('ing');
  }
  if (nextWord === 'to' && isCausative(phrase)) {
    return false;
  }
  if (nextWord === '' || GRAMMAR.clauseBoundaries.includes(nextWord)) {
    // A relative clause follows in "the man I love".
    return !(
      nextWord === 'i' &&
      (lastWords.includes('the') || /things?$/.test(getWord(clause, end - 1)))
    );
  }
  const isSelfContained =
    GRAMMAR.completeVerbs.includes(getWord(clause, end - 1)) ||
    (phrase.length > 1 &&
      FINAL_PHRASES.findStart(phrase, phrase.length) !== null) ||
    (lastWords.length === 3 &&
      !lastWords.includes('the') &&
      !GRAMMAR.genericNouns.includes(lastWords[2]));
  return (
    isSelfContained &&
    (GRAMMAR.phraseBoundaries.includes(nextWord) || nextWord.endsWith('ing'))
  );
}

/** Extends the phrase from `start` to `end` over as many adjuncts as leave it complete. */
export function completePhrase(
  clause: Clause,
  start: number,
  end: number,
): number | null {
  const hasSecondObject =
    getWord(clause, end) === 'and' &&
    clause.slice(start, end).some(({word}) => GRAMMAR.pairWords.includes(word));
  const adjunctEnd = hasSecondObject
    ? readNounPhrase(clause, end + 1)
    : readAdjunct(clause, end);
  const longerEnd =
    adjunctEnd !== null && adjunctEnd - start <= MAX_PHRASE_WORD_COUNT
      ? completePhrase(clause, start, adjunctEnd)
      : null;
  return longerEnd ?? (isCompletePhrase(clause, start, end) ? end : null);
}
