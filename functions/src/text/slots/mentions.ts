import type {SlotType} from '@sotto/content/frames';
import {GRAMMAR, TOPICS} from '@sotto/content/lexicon';

import {isStopWord} from '../contentStems';
import {COUNT_NOUNS, MODIFIERS} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {getWord, hasTag} from './tokens';
import type {Clause} from './tokens';

/**
 * The lexicon's tables. An `owned` noun needs "my" in the text, an `implied` noun is the user's
 * own without it, a `definite` noun takes "the", and a `plain` phrase stands as it is.
 */
const TABLE_NAMES = ['plain', 'implied', 'definite', 'owned'] as const;

/** An occurrence of a lexicon entry in a clause. */
export interface Mention {
  table: (typeof TABLE_NAMES)[number];
  type: SlotType;
  start: number;
  /** The index after the entry. */
  end: number;
  /** "my", "the", "his" or "mom's", or "" without one. */
  determiner: string;
  /** The index of the determiner, or without one of the first listed modifier. */
  phraseStart: number;
}

const MAX_MODIFIER_COUNT = 4;
const DETERMINER =
  /^(?:my|our|his|her|their|your|the|this|these|that|an?|another|no|\w+'s)$/;
const TIME_POSSESSIVE = /^(?:\w*day|tomorrow|tonight|week|month|year)'s$/;
const IDIOMS = new PhraseSet(TOPICS.idioms);
const KEPT_MODIFIERS = new PhraseSet(
  GRAMMAR.keptModifiers,
  GRAMMAR.formerModifiers,
);
const ENTRY_SETS = TABLE_NAMES.flatMap(table =>
  Object.entries(TOPICS[table]).map(([type, phrases]) => ({
    table,
    type: type as SlotType,
    entries: new PhraseSet(phrases),
  })),
);

function isModifier(clause: Clause, index: number): boolean {
  if (index < 0) {
    return false;
  }
  const {word} = clause[index];
  // A final "s" marks a possessive, or a verb that the tagger took for a plural.
  const isUnlistedModifier =
    !isStopWord(word) &&
    !DETERMINER.test(word) &&
    !/[^su]s$/.test(word) &&
    !COUNT_NOUNS.has([clause[index]]) &&
    !hasTag(clause, index, 'Preposition') &&
    (!hasTag(clause, index, 'Verb') ||
      DETERMINER.test(getWord(clause, index - 1)));
  return (
    isUnlistedModifier ||
    ['very', 'really'].includes(word) ||
    MODIFIERS.has([clause[index]]) ||
    KEPT_MODIFIERS.coversIndex(clause, index)
  );
}

/** The first index of the modifiers that a script keeps: "new" in "my stupid new job". */
export function findKeptStart(clause: Clause, nounStart: number): number {
  const start = KEPT_MODIFIERS.findStart(clause, nounStart);
  return start === null ? nounStart : findKeptStart(clause, start);
}

function findDeterminerIndex(clause: Clause, nounStart: number): number | null {
  let index = nounStart - 1;
  while (nounStart - index <= MAX_MODIFIER_COUNT && isModifier(clause, index)) {
    index--;
  }
  return DETERMINER.test(getWord(clause, index)) ? index : null;
}

export function isOwnDeterminer(determiner: string): boolean {
  return determiner === 'my' || determiner === 'our';
}

export function isOtherDeterminer(determiner: string): boolean {
  return /^(?:his|her|their|your|\w+'s)$/.test(determiner);
}

/** The longest entry at `start`. After "my", an entry of `owned` wins a tie: "my writing". */
function readMention(clause: Clause, start: number): Mention | null {
  const matches = ENTRY_SETS.flatMap(({table, type, entries}) => {
    const end = entries.findEnd(clause, start);
    return end === null ? [] : {table, type, start, end};
  });
  // After a noun, "needs" and "work" are likelier verbs: "my car needs brakes".
  const mayBeVerb =
    GRAMMAR.nounVerbs.includes(clause[start].word) &&
    COUNT_NOUNS.findStart(clause, start) !== null;
  if (matches.length === 0 || mayBeVerb) {
    return null;
  }
  const determinerIndex = findDeterminerIndex(clause, start);
  // "Tomorrow's exam" is nobody else's.
  const determiner = getWord(clause, determinerIndex ?? -1).replace(
    TIME_POSSESSIVE,
    'the',
  );
  const [match] = (
    isOwnDeterminer(determiner) ? matches.reverse() : matches
  ).sort((first, second) => second.end - first.end);
  const phraseStart = determinerIndex ?? findKeptStart(clause, start);
  return {...match, determiner, phraseStart};
}

export function isInIdiom(clause: Clause, index: number): boolean {
  return IDIOMS.coversIndex(clause, index);
}

/** The lexicon's entries in `clause`, without idioms and modifiers: "school" in "school project". */
export function listMentions(clause: Clause): Mention[] {
  const mentions: Mention[] = [];
  let index = 0;
  while (index < clause.length) {
    const mention = readMention(clause, index);
    if (mention !== null && !isInIdiom(clause, mention.end - 1)) {
      mentions.push(mention);
    }
    index = mention?.end ?? index + 1;
  }
  return mentions.filter(
    ({start, end}) =>
      !mentions.some(
        next =>
          next.start === end &&
          next.table !== 'plain' &&
          next.phraseStart <= start,
      ),
  );
}
