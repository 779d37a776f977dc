import {compilePatterns} from '../../../text/words';

/** Matches any of `patterns` at the start of a text, together with the space that follows. */
export function compileOpenings(patterns: readonly string[]): RegExp {
  return new RegExp(`^(?:${patterns.join('|')})(?: |$)`);
}

/** Returns a function that lists the keys whose patterns occur in a text, in the order of `patternsByKey`. */
export function createKeyMatcher<Key extends string>(
  patternsByKey: Record<Key, string[]>,
): (text: string) => Key[] {
  const matchers = (Object.keys(patternsByKey) as Key[]).map(key => ({
    key,
    pattern: compilePatterns(patternsByKey[key]),
  }));
  return text =>
    matchers.filter(({pattern}) => pattern.test(text)).map(({key}) => key);
}
