import type {SlotType} from '@sotto/content/frames';
import {GRAMMAR, TOPICS} from '@sotto/content/lexicon';

import type {Slot} from '../extractSlots';
import {hasContext} from './contexts';
import {
  findKeptStart,
  isOtherDeterminer,
  isOwnDeterminer,
  listMentions,
} from './mentions';
import type {Mention} from './mentions';
import {PERSONS} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {hasOtherSubject} from './polarity';
import {getWord, joinTokens, joinWords} from './tokens';
import type {Clause} from './tokens';

const AILING_MODIFIERS = new PhraseSet(TOPICS.ailingModifiers);

/** "mom's" becomes "mom" and "'s", so that the lexicon finds the person. */
function splitPossessives(clause: Clause): Clause {
  return clause.flatMap(token => {
    const word = token.word.replace(/'s$/, '');
    return word === token.word
      ? token
      : [word, "'s"].map(part => ({...token, word: part, spelling: part}));
  });
}

/** True for "my boss", "the baby" and "fight with mom", but not for "I want a boyfriend". */
function isKnownToUser(
  clause: Clause,
  {table, determiner, phraseStart, end}: Mention,
): boolean {
  if (isOwnDeterminer(determiner)) {
    return true;
  }
  if (
    determiner === 'no' ||
    isOtherDeterminer(determiner) ||
    hasOtherSubject(clause, phraseStart) ||
    hasContext('wish', clause, phraseStart, end)
  ) {
    return false;
  }
  const omitsDeterminer =
    determiner === '' &&
    ['', 'with', 'since'].includes(getWord(clause, phraseStart - 1));
  return table === 'implied' || determiner === 'the' || omitsDeterminer;
}

function classifyPerson(clause: Clause, mention: Mention): SlotType {
  const {start, end, phraseStart} = mention;
  const noun = joinWords(clause.slice(start, end));
  const modifier = getWord(clause, start - 1);
  const isLost = hasContext('loss', clause, phraseStart, end);
  if (isLost && TOPICS.workContacts.includes(noun)) {
    return 'topic';
  }
  if (
    modifier === 'late' ||
    hasContext('death', clause, phraseStart, end) ||
    // "I lost my best friend" need not mean a death.
    (isLost && !TOPICS.companions.includes(noun))
  ) {
    return 'lostPerson';
  }
  if (
    hasContext('hardship', clause, phraseStart, end) ||
    AILING_MODIFIERS.occursIn(clause.slice(phraseStart, start))
  ) {
    return mention.type === 'absentPerson' ? mention.type : 'lovedOne';
  }
  return isLost ||
    hasContext('absence', clause, phraseStart, end) ||
    (GRAMMAR.formerModifiers.includes(modifier) && start === phraseStart + 2)
    ? 'absentPerson'
    : mention.type;
}

function createPhrase(clause: Clause, {start, end}: Mention): string {
  // In "my 6 year old son", "old" is not a modifier of its own.
  const hasAge = /^(?:year|month|week)s?$/.test(getWord(clause, start - 2));
  const keptStart = hasAge ? start : findKeptStart(clause, start);
  return `my ${joinTokens(clause.slice(keptStart, end)).replace(" 's", "'s")}`;
}

/** "My fiance's mother" is one person. */
function includeRelative(clause: Clause, mention: Mention): Mention {
  const end =
    getWord(clause, mention.end) === "'s"
      ? PERSONS.findEnd(clause, mention.end + 1)
      : null;
  if (end === null) {
    return mention;
  }
  const isPet = TOPICS.pets.includes(getWord(clause, end - 1));
  return {...mention, end, type: isPet ? 'topic' : 'person'};
}

/** Finds the people and pets in the user's life, typed by what the clause says of them. */
export function findPersons(originalClause: Clause): Slot[] {
  const clause = splitPossessives(originalClause);
  return listMentions(clause)
    .filter(({start, end}) => PERSONS.has(clause.slice(start, end)))
    .filter(mention => isKnownToUser(clause, mention))
    .map(mention => includeRelative(clause, mention))
    .map(mention => ({
      type: classifyPerson(clause, mention),
      phrase: createPhrase(clause, mention),
      isCause: hasContext('cause', clause, mention.phraseStart, mention.end),
    }));
}
