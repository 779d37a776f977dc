import type {SlotType} from '@sotto/content/frames';

import {PhraseSet} from './PhraseSet';
import type {Clause} from './tokens';

export interface TopicMatch {
  type: SlotType;
  /** The index after the matched phrase. */
  end: number;
}

type TopicMatcher = (clause: Clause, start: number) => TopicMatch | null;

/** Returns a function that finds the longest phrase of `tables` at an index, with its type. */
export function createTopicMatcher(
  ...tables: Partial<Record<SlotType, string[]>>[]
): TopicMatcher {
  const phraseSets = tables
    .flatMap(table => Object.entries(table))
    .map(([type, phrases]) => ({
      type: type as SlotType,
      phrases: new PhraseSet(phrases),
    }));
  return (clause, start) =>
    phraseSets
      .map(({type, phrases}) => ({
        type,
        end: phrases.findEnd(clause, start) ?? start,
      }))
      .sort((first, second) => second.end - first.end)
      .find(({end}) => end > start) ?? null;
}
