import type {SlotType} from '@sotto/content/frames';
import {GRAMMAR, TOPICS} from '@sotto/content/lexicon';

import type {Slot} from '../extractSlots';
import {hasContext} from './contexts';
import {isInIdiom, isOtherDeterminer, listMentions} from './mentions';
import type {Mention} from './mentions';
import {isNoun} from './phraseGrammar';
import {hasOtherSubject} from './polarity';
import {getWord, hasTag, joinTokens, joinWords} from './tokens';
import type {Clause} from './tokens';

type Topic = Omit<Mention, 'table'> & {phrase: string};

const DEGREE = '(?: (?:so|very|too|just|still|always|pretty|\\w+ly))*';
/** Precedes an adjective that describes a thing: "the house is so". */
const THING_COPULA = new RegExp(
  `(?<!\\b(?:i|we)) (?:is|are|was|were|has been|feels|looks|seems)(?: not)?${DEGREE}$`,
);
/** Precedes an adjective that is already true of the user: "I am really". */
const ASSERTION = new RegExp(`\\b(?:i am|we are|i feel)${DEGREE}$`);
const DENIAL = new RegExp(`\\b(?:not|never)(?: that| even)?${DEGREE}$`);

/** From a word such as "meetings" to the listed phrase "in meetings". */
const ALIAS_SLOTS = new Map(
  Object.entries(TOPICS.aliases).flatMap(([alias, phrase]) =>
    Object.entries(TOPICS.plain)
      .filter(([, phrases]) => phrases.includes(phrase))
      .map(([type]) => [alias, {type: type as SlotType, phrase}] as const),
  ),
);

function listTopics(clause: Clause): Topic[] {
  const mentions = listMentions(clause);
  return clause.flatMap(({word}, index) => {
    const mention = mentions.find(
      ({table, determiner, start, end}) =>
        start <= index &&
        index < end &&
        (table !== 'owned' || determiner === 'my'),
    );
    if (mention !== undefined) {
      return mention.table === 'plain' && mention.start === index
        ? {...mention, phrase: joinTokens(clause.slice(index, mention.end))}
        : [];
    }
    const slot = ALIAS_SLOTS.get(word);
    // A preceding noun changes the sense, as in "spin class".
    if (
      slot === undefined ||
      isNoun(clause, index - 1) ||
      isInIdiom(clause, index)
    ) {
      return [];
    }
    const determiner = getWord(clause, index - 1);
    return {
      ...slot,
      determiner,
      phraseStart: index,
      start: index,
      end: index + 1,
    };
  });
}

/** False where the words have another sense than the topic's frames assume. */
function isIntendedSense(clause: Clause, {type, start, end}: Topic): boolean {
  const precedingText = joinWords(clause.slice(0, start));
  const followsVerbPrefix = GRAMMAR.verbPrefixes.includes(
    getWord(clause, start - 1),
  );
  const describesThing =
    isNoun(clause, end) || THING_COPULA.test(precedingText);
  // An object follows in "driving me mad" and "drinking water".
  const hasObject =
    isNoun(clause, end) ||
    (end === start + 1 &&
      GRAMMAR.objectStarters.includes(getWord(clause, end)));
  switch (type) {
    case 'state':
      return !describesThing && !hasObject && !ASSERTION.test(precedingText);
    case 'mood':
      return !describesThing && !DENIAL.test(precedingText);
    case 'habit':
    case 'temptation':
    case 'activity':
      return !hasObject && !THING_COPULA.test(precedingText);
    case 'quality':
      return !hasTag(clause, end - 1, 'Verb') && !followsVerbPrefix;
    case 'topic':
      return end > start + 1 || !hasTag(clause, start, 'Infinitive');
    default:
      return true;
  }
}

function concernsUser(
  clause: Clause,
  {type, determiner, start, end}: Topic,
): boolean {
  return (
    !isOtherDeterminer(determiner) &&
    (type === 'topic' ||
      determiner === 'my' ||
      getWord(clause, end) === 'me' ||
      !hasOtherSubject(clause, start))
  );
}

/** Finds the lexicon's feelings, habits and other phrases that need no determiner. */
export function findTopics(clause: Clause): Slot[] {
  return listTopics(clause)
    .filter(
      topic => concernsUser(clause, topic) && isIntendedSense(clause, topic),
    )
    .map(({type, phrase, phraseStart, end}) => ({
      type,
      phrase,
      isCause: hasContext('cause', clause, phraseStart, end),
    }));
}
