import type {SlotType} from '@sotto/content/frames';
import {GRAMMAR, TOPICS} from '@sotto/content/lexicon';

import type {Slot} from '../extractSlots';
import {isNoun, MODIFIERS} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {hasOtherSubject} from './polarity';
import {getWord, hasTag, joinTokens} from './tokens';
import type {Clause} from './tokens';
import {createTopicMatcher} from './topicMatcher';
import type {TopicMatch} from './topicMatcher';

type Mention = Slot & TopicMatch;

const matchImpliedTopic = createTopicMatcher(TOPICS.implied);
const matchPlainTopic = createTopicMatcher(TOPICS.plain);
const IDIOMS = new PhraseSet(TOPICS.idioms);
const OTHER_POSSESSIVE = /^(?:his|her|their|your|\w+'s)$/;

/** From a word such as "meeting" to the listed phrase "in meetings". */
const ALIAS_SLOTS = new Map(
  Object.entries(TOPICS.aliases).flatMap(([alias, phrase]) =>
    Object.entries(TOPICS.plain)
      .filter(([, phrases]) => phrases.includes(phrase))
      .map(([type]) => [alias, {type: type as SlotType, phrase}] as const),
  ),
);

function findMention(clause: Clause, start: number): Mention | null {
  const plain = matchPlainTopic(clause, start);
  const implied = matchImpliedTopic(clause, start);
  if (implied !== null && implied.end > (plain?.end ?? start)) {
    const noun = joinTokens(clause.slice(start, implied.end));
    return {...implied, phrase: `my ${noun}`};
  }
  if (plain !== null) {
    return {...plain, phrase: joinTokens(clause.slice(start, plain.end))};
  }
  const slot = ALIAS_SLOTS.get(clause[start].word);
  // A preceding noun changes the sense, as in "spin class".
  return slot === undefined || isNoun(clause, start - 1)
    ? null
    : {...slot, end: start + 1};
}

function getDeterminer(clause: Clause, nounIndex: number): string {
  const modifierStart = MODIFIERS.findStart(clause, nounIndex);
  return modifierStart === null
    ? getWord(clause, nounIndex - 1)
    : getDeterminer(clause, modifierStart);
}

/** False where the words have another sense, or describe someone other than the user. */
function isIntendedSense(
  clause: Clause,
  start: number,
  {type, end}: Mention,
): boolean {
  const previousWord = getWord(clause, start - 1);
  const isOwn =
    getDeterminer(clause, start) === 'my' || !hasOtherSubject(clause, start);
  switch (type) {
    case 'state':
      return isOwn && !isNoun(clause, end);
    case 'mood':
      return isOwn && !isNoun(clause, end) && previousWord !== 'not';
    case 'feeling':
      return isOwn || getWord(clause, end) === 'me';
    case 'habit':
    case 'temptation':
    case 'activity':
      // An object follows in "driving me mad" and "drinking water".
      return (
        isOwn &&
        !isNoun(clause, end) &&
        !GRAMMAR.objectStarters.includes(getWord(clause, end))
      );
    case 'quality':
      return (
        !hasTag(clause, end - 1, 'Verb') &&
        !GRAMMAR.verbPrefixes.includes(previousWord)
      );
    default:
      return true;
  }
}

/** Finds the lexicon's topics, feelings and situations wherever they occur. */
export function findTopics(clause: Clause): Slot[] {
  const slots: Slot[] = [];
  let index = 0;
  while (index < clause.length) {
    const mention = findMention(clause, index);
    if (
      mention !== null &&
      !IDIOMS.coversIndex(clause, index) &&
      !OTHER_POSSESSIVE.test(getDeterminer(clause, index)) &&
      isIntendedSense(clause, index, mention)
    ) {
      slots.push({type: mention.type, phrase: mention.phrase});
    }
    index = mention?.end ?? index + 1;
  }
  return slots;
}
