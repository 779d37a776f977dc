import {ANSWER_LEXICON, REFLECTION_LEXICON} from '@sotto/content/guide';

import {isPositiveText} from '../../../text/isPositiveText';
import {hasTag, joinWords} from '../../../text/slots/tokens';
import {compilePatterns} from '../../../text/words';
import {formatPhrase} from './formatSentence';
import {compileOpenings} from './patterns';
import {isConvertible} from './sentenceChecks';
import {type Sentence, sliceAfter} from './sentences';

/** The tagger takes many verbs for nouns, so a verb is recognized by what it cannot be. */
const NON_VERB_TAGS = [
  'Determiner',
  'Possessive',
  'Pronoun',
  'Gerund',
  'Value',
];

export const WISH = compilePatterns(ANSWER_LEXICON.wish);
const GOAL_OPENING = compileOpenings(REFLECTION_LEXICON.goalOpenings);
const GOAL_VERB = compileOpenings(REFLECTION_LEXICON.goalVerbs);
const EXCLUDED_GOAL = compilePatterns(REFLECTION_LEXICON.excludedGoals);
const ROLE_OPENING = compileOpenings(REFLECTION_LEXICON.roleOpenings);
const WISH_FOR_THING = compilePatterns(REFLECTION_LEXICON.wishForThing);
const OBJECTION = compileOpenings(REFLECTION_LEXICON.objections);
/** The "no" of "able to say no" negates nothing. */
const SPOKEN_NO = /\bno(?=[,.]|$)/g;
const INTENSIFIER = /^(?:just|finally|actually|really) /;

function removeIntensifier(phrase: Sentence): Sentence {
  return sliceAfter(phrase, INTENSIFIER) ?? phrase;
}

/** In "date again but I am terrified", the goal ends before "but". In "be warm but firm", it does not. */
function removeObjection(phrase: Sentence): Sentence {
  const index = phrase.findIndex((_, start) =>
    OBJECTION.test(joinWords(phrase.slice(start))),
  );
  return index > 0 ? phrase.slice(0, index) : phrase;
}

/** Each phrase that can be said back whole. */
function formatGoals(phrases: Sentence[], verb?: string): string[] {
  return phrases
    .filter(phrase => !EXCLUDED_GOAL.test(joinWords(phrase)))
    .map(removeObjection)
    .filter(isConvertible)
    .map(formatPhrase)
    .map(text => (verb ? `${verb} ${text}` : text));
}

function listPhrasesAfter(sentences: Sentence[], marker: RegExp): Sentence[] {
  return sentences
    .map(sentence => sliceAfter(sentence, marker) ?? [])
    .map(removeIntensifier);
}

function listVerbPhrases(sentences: Sentence[], marker: RegExp): Sentence[] {
  return listPhrasesAfter(sentences, marker).filter(
    phrase => !NON_VERB_TAGS.some(tag => hasTag(phrase, 0, tag)),
  );
}

function listPhrasesOpening(
  sentences: Sentence[],
  opening: RegExp,
): Sentence[] {
  return sentences
    .map(removeIntensifier)
    .filter(phrase => opening.test(joinWords(phrase)));
}

/** The verb phrase of an explicit "I want to…". */
export function findWish(sentences: Sentence[]): string | null {
  return formatGoals(listVerbPhrases(sentences, WISH)).at(0) ?? null;
}

/** True for a wish, a description of someone to be, or any text that names no problem. */
export function isAspirational(content: string): boolean {
  return (
    [WISH, ROLE_OPENING, GOAL_OPENING, GOAL_VERB].some(form =>
      form.test(content.replaceAll(',', '')),
    ) || isPositiveText(content.replace(SPOKEN_NO, ''))
  );
}

/** Reads an answer such as "calmer" or "someone who rests" as the completion of "I want to…". */
export function findAspiration(sentences: Sentence[]): string | null {
  const [goal = null] = [
    ...formatGoals(listVerbPhrases(sentences, WISH)),
    ...formatGoals(listPhrasesOpening(sentences, ROLE_OPENING), 'be'),
    ...formatGoals(listVerbPhrases(sentences, GOAL_OPENING)),
    ...formatGoals(listPhrasesOpening(sentences, GOAL_VERB)),
    ...formatGoals(listPhrasesAfter(sentences, WISH_FOR_THING), 'have'),
  ];
  return goal;
}
