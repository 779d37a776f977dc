import replacements from './replacements.json';

/** Lower-case words or word pairs, each with its standard spelling. An empty value deletes the word. */
export const SHORTHAND: ReadonlyMap<string, string> = new Map(
  Object.values(replacements).flatMap(group => Object.entries(group)),
);
