import {ANSWER_LEXICON, REFLECTION_LEXICON} from '@sotto/content/guide';
import {GRAMMAR, TOPICS} from '@sotto/content/lexicon';

import {type Clause, hasTag, joinTokens} from '../../../text/slots/tokens';
import {compilePatterns} from '../../../text/words';
import {compileOpenings} from './patterns';
import {getClauseText, isConvertible, sliceAfter} from './clauses';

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
const EXCLUDED_GOAL = compilePatterns(REFLECTION_LEXICON.excludedGoals);
const ROLE_OPENING = compileOpenings(REFLECTION_LEXICON.roleOpenings);
const WISH_FOR_THING = compilePatterns(REFLECTION_LEXICON.wishForThing);
const QUALITY_OPENING = compileOpenings([
  `(?:(?:${REFLECTION_LEXICON.degreeWords.join('|')}) )?(?:${[...TOPICS.plain.state, ...GRAMMAR.adjectives].join('|')})`,
]);

function isGoalWording(clause: Clause): boolean {
  return isConvertible(clause) && !EXCLUDED_GOAL.test(getClauseText(clause));
}

function listVerbPhrases(clauses: Clause[], marker: RegExp): string[] {
  return clauses
    .map(clause => sliceAfter(clause, marker) ?? [])
    .map(
      phrase =>
        sliceAfter(phrase, /^(?:just|finally|actually|really) /) ?? phrase,
    )
    .filter(
      phrase =>
        !NON_VERB_TAGS.some(tag => hasTag(phrase, 0, tag)) &&
        isGoalWording(phrase),
    )
    .map(joinTokens);
}

/** The verb phrase of an explicit "I want to…". */
export function findWish(clauses: Clause[]): string | null {
  return listVerbPhrases(clauses, WISH).at(0) ?? null;
}

export function isWelcomeQuality(clause: Clause): boolean {
  return QUALITY_OPENING.test(getClauseText(clause));
}

/** Reads an answer such as "calmer" or "someone who rests" as the completion of "I want to…". */
export function findAspiration(clauses: Clause[]): string | null {
  const qualities = clauses.filter(
    clause =>
      isWelcomeQuality(clause) || ROLE_OPENING.test(getClauseText(clause)),
  );
  const things = clauses.map(
    clause => sliceAfter(clause, WISH_FOR_THING) ?? [],
  );
  const [goal = null] = [
    ...listVerbPhrases(clauses, WISH),
    ...listVerbPhrases(clauses, GOAL_OPENING),
    ...qualities
      .filter(isGoalWording)
      .map(quality => `be ${joinTokens(quality)}`),
    ...things.filter(isGoalWording).map(thing => `have ${joinTokens(thing)}`),
  ];
  return goal;
}
