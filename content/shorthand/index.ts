import replacements from './replacements.json';

/** Forms whose meaning depends on their neighbors, such as "2" and "were". */
export {default as SHORTHAND_PATTERNS} from './patterns.json';

/** Lower-case words or word pairs, each with its standard spelling. An empty value deletes the word. */
export const SHORTHAND: ReadonlyMap<string, string> = new Map(
  Object.values(replacements).flatMap(group => Object.entries(group)),
);
