/** A global pattern and its replacer, as passed to `String.prototype.replace`. */
export type RewriteRule = [
  pattern: RegExp,
  replace: (match: string, ...groups: string[]) => string,
];

export function applyRules(text: string, rules: RewriteRule[]): string {
  return rules.reduce(
    (result, [pattern, replace]) => result.replace(pattern, replace),
    text,
  );
}

/** Returns the source of a capture group that matches any key of `table` literally. */
export function createAlternation(table: Map<string, unknown>): string {
  const escapedKeys = [...table.keys()].map(key =>
    key.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'),
  );
  return `(${escapedKeys.join('|')})`;
}
