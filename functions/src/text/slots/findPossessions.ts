import {GRAMMAR, TOPICS, WORDS} from '@sotto/content/lexicon';

import type {Slot} from '../extractSlots';
import {isNoun, MODIFIERS, PERSONS, PROBLEMS} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {getWord, hasTag, joinTokens} from './tokens';
import type {Clause} from './tokens';
import {createTopicMatcher} from './topicMatcher';
import type {TopicMatch} from './topicMatcher';

const matchOwnedTopic = createTopicMatcher(TOPICS.owned, TOPICS.implied);
const matchPlainTopic = createTopicMatcher(TOPICS.plain);
const LOSS_PREFIXES = new PhraseSet(TOPICS.lossMarkers.before);
const LOSS_SUFFIXES = new PhraseSet(TOPICS.lossMarkers.after);
const UNUSABLE_NOUNS = new PhraseSet(GRAMMAR.genericNouns, WORDS.insults);

/** A noun outside the lexicon is a `topic`, whose frames assume nothing about it. */
function matchUnlistedNoun(clause: Clause, index: number): TopicMatch | null {
  const noun = clause.slice(index, index + 1);
  const isUsable =
    isNoun(clause, index) &&
    !UNUSABLE_NOUNS.has(noun) &&
    !PROBLEMS.has(noun) &&
    matchPlainTopic(clause, index) === null;
  return isUsable ? {type: 'topic', end: index + 1} : null;
}

function matchHeadNoun(clause: Clause, index: number): TopicMatch | null {
  const match =
    matchOwnedTopic(clause, index) ?? matchUnlistedNoun(clause, index);
  if (match === null || !isNoun(clause, match.end)) {
    return match;
  }
  // The tagger often takes the verb in "my boss yells" for a plural noun.
  const precedesVerb =
    PERSONS.findStart(clause, match.end) !== null &&
    hasTag(clause, match.end, 'Plural');
  return precedesVerb ? match : matchOwnedTopic(clause, match.end);
}

function readPossession(clause: Clause, start: number): Slot[] {
  const match =
    matchHeadNoun(clause, MODIFIERS.skipEntries(clause, start + 1)) ??
    matchOwnedTopic(clause, start + 1);
  if (match === null) {
    return [];
  }
  const hasDied =
    PERSONS.findStart(clause, match.end) !== null &&
    (LOSS_PREFIXES.findStart(clause, start) !== null ||
      LOSS_SUFFIXES.findEnd(clause, match.end) !== null);
  const phrase = `my ${joinTokens(clause.slice(start + 1, match.end))}`;
  return [{type: hasDied ? 'lostPerson' : match.type, phrase}];
}

/** Finds the people and things that the user calls "my" or "our". */
export function findPossessions(clause: Clause): Slot[] {
  return [...clause.keys()]
    .filter(index => ['my', 'our'].includes(getWord(clause, index)))
    .filter(index => matchPlainTopic(clause, index) === null)
    .flatMap(index => readPossession(clause, index));
}
