import {WORDS} from '@sotto/content/lexicon';

import {createLoader} from '../createLoader';
import {loadDictionary} from '../dictionary';
import type {Dictionary} from '../dictionary';
import {memoize} from '../memoize';

export interface Token {
  /** Lower-case, as the lexicon lists it. */
  word: string;
  /** As a script shows it. Null for a misspelled or blocked word, which no script may contain. */
  spelling: string | null;
  /** compromise's part-of-speech tags. */
  tags: ReadonlySet<string>;
}

/** The tokens between two punctuation marks. */
export type Clause = readonly Token[];

export const NUMBER =
  /^(?:\p{Sc}?\d[\d.,:]{0,10}(?:k|am|pm|th|%)?|two|three|four|five|six|seven|eight|nine|ten|twelve|twenty|thirty|forty|fifty)$/u;

const BLOCKED_WORDS = new Set(WORDS.blocked);
/** Two words of which the first is otherwise blocked: "lying awake". */
const UNBLOCKED_PAIRS = new Set(WORDS.unblockedPairs);

/** One request reads its clauses several times, and the tagger is slow. */
const MAX_CACHED_CLAUSE_COUNT = 500;

const loadTagger = createLoader(async () => {
  const {default: parseText} = await import('compromise/two');
  return memoize(text => parseText(text).termList(), MAX_CACHED_CLAUSE_COUNT);
});

function findSpelling(word: string, dictionary: Dictionary): string | null {
  if (word === 'i') {
    return 'I';
  }
  if (NUMBER.test(word)) {
    return word;
  }
  const parts = word
    .split('-')
    .map(part =>
      BLOCKED_WORDS.has(part) ? null : dictionary.findSpelling(part),
    );
  return parts.includes(null) ? null : parts.join('-');
}

export async function splitClauses(cleanedText: string): Promise<Clause[]> {
  const [tagText, dictionary] = await Promise.all([
    loadTagger(),
    loadDictionary(),
  ]);
  return cleanedText.split(/[.,] /).map(clauseText => {
    const terms = tagText(clauseText);
    return clauseText.split(' ').map((word, index, words) => ({
      word,
      spelling: UNBLOCKED_PAIRS.has(`${word} ${words[index + 1]}`)
        ? word
        : findSpelling(word, dictionary),
      // The tagger splits hyphenated words, so its terms do not align by index.
      tags: terms.find(term => term.normal === word)?.tags ?? new Set(),
    }));
  });
}

export function joinTokens(tokens: Clause): string {
  return tokens.map(({word, spelling}) => spelling ?? word).join(' ');
}

/** The lower-case text of `tokens`, which the lexicon's patterns match. */
export function joinWords(tokens: Clause): string {
  return tokens.map(({word}) => word).join(' ');
}

/** Returns "" outside the clause. */
export function getWord(clause: Clause, index: number): string {
  return clause[index]?.word ?? '';
}

export function hasTag(clause: Clause, index: number, tag: string): boolean {
  return clause[index]?.tags.has(tag) ?? false;
}
