import {TOPICS} from '@sotto/content/lexicon';

import {compilePatterns} from '../words';
import {joinWords} from './tokens';
import type {Clause} from './tokens';

type ContextName = keyof typeof TOPICS.contexts;

const GAP = '_';

/** Each pattern matches a clause in which GAP stands for the phrase. */
const CONTEXT_PATTERNS = Object.fromEntries(
  Object.entries(TOPICS.contexts).map(([name, patterns]) => [
    name,
    compilePatterns(patterns),
  ]),
);

/** True when the words before `start` or from `end` put the phrase in the context `name`. */
export function hasContext(
  name: ContextName,
  clause: Clause,
  start: number,
  end: number,
): boolean {
  const text = [
    joinWords(clause.slice(0, start)),
    GAP,
    joinWords(clause.slice(end)),
  ].join(' ');
  return CONTEXT_PATTERNS[name].test(text);
}
