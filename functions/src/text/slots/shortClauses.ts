import {GRAMMAR, WORDS} from '@sotto/content/lexicon';

import {isPositiveText} from '../isPositiveText';
import {compilePatterns} from '../words';
import {joinWords} from './tokens';
import type {Clause} from './tokens';

const {boundaries, exclusions, kinds} = GRAMMAR.shortClauses;

type ClauseKind = keyof typeof kinds;

const MAX_WORD_COUNT = 10;
const EXCLUDED_WORDING = compilePatterns([...exclusions, ...WORDS.judgments]);
const KIND_PATTERNS = Object.fromEntries(
  Object.entries(kinds).map(([kind, pattern]) => [
    kind,
    new RegExp(`^(?:${pattern})$`),
  ]),
);

/** The index after a short, positive clause of `kind` at `start`: "when I drive". */
export function readShortClause(
  kind: ClauseKind,
  clause: Clause,
  start: number,
): number | null {
  const boundaryIndex = clause.findIndex(
    ({word}, index) => index > start + 1 && boundaries.includes(word),
  );
  const end = boundaryIndex === -1 ? clause.length : boundaryIndex;
  const tokens = clause.slice(start, end);
  const text = joinWords(tokens);
  const isUsable =
    KIND_PATTERNS[kind].test(text) &&
    tokens.length <= MAX_WORD_COUNT &&
    tokens.every(({spelling}) => spelling !== null) &&
    (kind === 'question' || !tokens.some(({tags}) => tags.has('PastTense'))) &&
    !EXCLUDED_WORDING.test(text) &&
    isPositiveText(text);
  return isUsable ? end : null;
}
