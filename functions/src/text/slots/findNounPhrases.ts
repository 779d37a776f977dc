import {GRAMMAR, WORDS} from '@sotto/content/lexicon';

import type {Slot} from '../extractSlots';
import {hasContext} from './contexts';
import {isInIdiom, isOwnDeterminer, listMentions} from './mentions';
import {isNoun, PERSONS, readNounPhrase} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {hasOtherSubject} from './polarity';
import {getWord, hasTag, joinTokens} from './tokens';
import type {Clause} from './tokens';

const ARTICLES = ['the', 'this', 'these'];
const UNUSABLE_WORDS = new PhraseSet(
  GRAMMAR.genericNouns,
  GRAMMAR.incidentalNouns,
  GRAMMAR.roles,
  GRAMMAR.personPronouns,
  WORDS.insults,
);

/** "my garage" anywhere, "the garage" as a subject or a cause, "garages" only as a cause. */
function isProminent(clause: Clause, start: number, end: number): boolean {
  const {word} = clause[start];
  const isCause =
    hasContext('cause', clause, start, end) && !hasOtherSubject(clause, start);
  if (ARTICLES.includes(word)) {
    return start === 0 || isCause;
  }
  return (
    isOwnDeterminer(word) ||
    (isCause && isNoun(clause, start) && hasTag(clause, end - 1, 'Plural'))
  );
}

/** The tagger takes "the cursor blinks" and "my jeans fit" for compound nouns. */
function mayEndInVerb(phrase: Clause): boolean {
  return (
    isNoun(phrase, phrase.length - 2) &&
    phrase.slice(-2).some(({word}) => /s$|^back$/.test(word))
  );
}

function readTopic(clause: Clause, start: number): Slot[] {
  const end = readNounPhrase(clause, start);
  if (
    end === null ||
    !isNoun(clause, end - 1) ||
    isNoun(clause, end) ||
    GRAMMAR.complementStarters.includes(getWord(clause, end)) ||
    !isProminent(clause, start, end)
  ) {
    return [];
  }
  const phrase = clause.slice(start, end);
  if (
    UNUSABLE_WORDS.occursIn(phrase) ||
    PERSONS.occursIn(phrase) ||
    mayEndInVerb(phrase) ||
    isInIdiom(clause, end - 1) ||
    listMentions(phrase).length > 0
  ) {
    return [];
  }
  const isCause = hasContext('cause', clause, start, end);
  return [
    {type: 'topic', phrase: joinTokens(phrase), isCause, isUnlisted: true},
  ];
}

/** Finds nouns outside the lexicon. Each is a `topic`, whose frames assume nothing about it. */
export function findNounPhrases(clause: Clause): Slot[] {
  return [...clause.keys()].flatMap(index => readTopic(clause, index));
}
