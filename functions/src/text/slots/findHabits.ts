import {GRAMMAR, WORDS} from '@sotto/content/lexicon';

import type {Slot} from '../extractSlots';
import {completePhrase} from './completePhrase';
import {PROBLEMS, readNounPhrase} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {hasOtherSubject} from './polarity';
import {readUnparsedHabit} from './readUnparsedAim';
import {getWord, joinTokens} from './tokens';
import type {Clause} from './tokens';

const HABIT_MARKERS = new PhraseSet(GRAMMAR.habitMarkers);
const INSULTS = new PhraseSet(WORDS.insults);

function readHabit(clause: Clause, start: number): Slot[] {
  const objectEnd = readNounPhrase(clause, start + 1) ?? start + 1;
  const end = completePhrase(clause, start, objectEnd);
  if (end === null) {
    return [];
  }
  const phrase = clause.slice(start, end);
  const verb = clause[start].word;
  // "Eating sugar" is a habit to leave. "Eating" and "eating lunch" are not.
  const isHabit =
    GRAMMAR.habitVerbs.includes(verb) ||
    (GRAMMAR.neutralHabitVerbs.includes(verb) &&
      PROBLEMS.occursIn(phrase.slice(1)));
  return isHabit && !INSULTS.occursIn(phrase)
    ? [{type: 'habit', phrase: joinTokens(phrase)}]
    : [];
}

/** "Stop" makes any gerund a habit, where "keep" and "tired of" do not. */
function readStoppedHabit(clause: Clause, start: number): Slot[] {
  const phrase = ['stop', 'quit'].includes(getWord(clause, start - 1))
    ? readUnparsedHabit(clause, start)
    : null;
  return phrase === null
    ? []
    : [{type: 'habit', phrase: joinTokens(phrase), isUnlisted: true}];
}

/** Finds what the user wants to stop doing, as gerund phrases. */
export function findHabits(clause: Clause): Slot[] {
  return [...clause.keys()]
    .filter(
      index =>
        HABIT_MARKERS.findStart(clause, index) !== null &&
        !hasOtherSubject(clause, index),
    )
    .flatMap(index =>
      [...readHabit(clause, index), ...readStoppedHabit(clause, index)].slice(
        0,
        1,
      ),
    );
}
