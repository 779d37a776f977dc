import {GRAMMAR} from '@sotto/content/lexicon';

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
import {hasOtherSubject} from './polarity';
import {getWord, joinTokens} from './tokens';
import type {Clause} from './tokens';

/** The determiner that a script gives the noun, or null if the noun is not the user's concern. */
function chooseDeterminer(
  clause: Clause,
  {table, determiner, phraseStart, end}: Mention,
): string | null {
  const previousWord = getWord(clause, phraseStart - 1);
  if (isOwnDeterminer(determiner)) {
    return determiner === 'our' && table === 'definite' ? 'the' : 'my';
  }
  if (isOtherDeterminer(determiner)) {
    return previousWord === 'my' && table !== 'owned'
      ? `my ${determiner}`
      : null;
  }
  const isBare = determiner === '';
  if (
    table === 'owned' ||
    determiner === 'no' ||
    (isBare &&
      end === phraseStart + 1 &&
      GRAMMAR.verbPrefixes.includes(previousWord)) ||
    (!['the', 'this'].includes(determiner) &&
      hasContext('wish', clause, phraseStart, end))
  ) {
    return null;
  }
  if (hasOtherSubject(clause, phraseStart)) {
    return determiner === 'the' ? 'the' : null;
  }
  if (table === 'definite') {
    return isBare && phraseStart > 0 ? null : 'the';
  }
  return 'my';
}

function readSubject(clause: Clause, mention: Mention): Slot[] {
  const {start, end, phraseStart} = mention;
  const determiner = chooseDeterminer(clause, mention);
  if (determiner === null) {
    return [];
  }
  const noun = clause.slice(findKeptStart(clause, start), end);
  // Only the frames of `topic` suit something that is over, or is someone else's.
  const isCurrent =
    !GRAMMAR.formerModifiers.includes(noun[0].word) &&
    !hasContext('ending', clause, phraseStart, end) &&
    (determiner === 'my' || !hasOtherSubject(clause, end));
  return [
    {
      type: isCurrent ? mention.type : 'topic',
      phrase: `${determiner} ${joinTokens(noun)}`,
      isCause: hasContext('cause', clause, phraseStart, end),
    },
  ];
}

/** Finds the events, projects and other things in the user's life that the lexicon lists. */
export function findSubjects(clause: Clause): Slot[] {
  return listMentions(clause)
    .filter(
      ({table, start, end}) =>
        table !== 'plain' && !PERSONS.has(clause.slice(start, end)),
    )
    .flatMap(mention => readSubject(clause, mention));
}
