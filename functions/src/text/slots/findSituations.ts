import {TOPICS} from '@sotto/content/lexicon';

import {isStopWord} from '../contentStems';
import type {Slot} from '../extractSlots';
import {isPositiveText} from '../isPositiveText';
import {isNoun, PROBLEMS} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {hasOtherSubject} from './polarity';
import {readShortClause} from './shortClauses';
import {getWord, joinTokens} from './tokens';
import type {Clause} from './tokens';

const DETERMINERS = ['the', 'my', 'a', 'an'];
/** The nouns that name a setting after each preposition: "in standup", but not "on standup". */
const SETTINGS = new Map(
  Object.entries(TOPICS.settings).map(([preposition, nouns]) => [
    preposition,
    new PhraseSet(nouns),
  ]),
);

/** The tagger is not asked, because it takes "code" in "code reviews" for a verb. */
function isNeutralModifier(clause: Clause, index: number): boolean {
  const word = getWord(clause, index);
  return (
    /^[a-z]{3,}$/.test(word) &&
    !word.endsWith('ing') &&
    clause[index].spelling !== null &&
    !isStopWord(word) &&
    isPositiveText(word)
  );
}

/** preposition determiner? modifier? setting, as in "in the team meeting". */
function readSituation(clause: Clause, start: number): Slot[] {
  const settings = SETTINGS.get(getWord(clause, start));
  if (settings === undefined || hasOtherSubject(clause, start)) {
    return [];
  }
  const hasDeterminer = DETERMINERS.includes(getWord(clause, start + 1));
  const nounStart = start + (hasDeterminer ? 2 : 1);
  const compoundEnd = isNeutralModifier(clause, nounStart)
    ? settings.findEnd(clause, nounStart + 1)
    : null;
  const end = compoundEnd ?? settings.findEnd(clause, nounStart);
  return end === null || isNoun(clause, end) || getWord(clause, end) === 'of'
    ? []
    : [{type: 'situation', phrase: joinTokens(clause.slice(start, end))}];
}

/** A recurring occasion: "when I drive to work". */
function readOccasion(clause: Clause, start: number): Slot[] {
  const tokens = clause.slice(
    start + 1,
    readShortClause('occasion', clause, start) ?? start,
  );
  return tokens.length === 0 || PROBLEMS.occursIn(tokens)
    ? []
    : [
        {
          type: 'situation',
          phrase: `when ${joinTokens(tokens)}`,
          isCause: true,
        },
      ];
}

/** Finds where or when something happens to the user. */
export function findSituations(clause: Clause): Slot[] {
  return clause.flatMap(({word}, index) =>
    word === 'when' || word === 'whenever'
      ? readOccasion(clause, index)
      : readSituation(clause, index),
  );
}
