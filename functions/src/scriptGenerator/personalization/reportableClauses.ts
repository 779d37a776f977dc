import {GRAMMAR, TOPICS, WORDS} from '@sotto/content/lexicon';
import type {ScriptLine} from '@sotto/domain/scripts';

import {isStopWord, listContentStems} from '../../text/contentStems';
import {PERSONS} from '../../text/slots/phraseGrammar';
import {PhraseSet} from '../../text/slots/PhraseSet';
import {getWord, hasTag, joinWords, NUMBER} from '../../text/slots/tokens';
import type {Clause} from '../../text/slots/tokens';
import {compilePatterns, splitWords} from '../../text/words';

const REPORTED_WORD_COUNT = {min: 3, max: 20};
const QUOTED_WORD_COUNT = {min: 2, max: 12};

const FRAGMENT_OPENING = new RegExp(
  `^(?:${GRAMMAR.fragmentOpenings.join('|')}) `,
);
/** The tagger takes "work" for a verb even after these. */
const NOUN_OR_INFINITIVE_LEADS = [
  ...GRAMMAR.prepositions,
  'from',
  'my',
  'the',
  'a',
];
const OBJECT_OPENING = /^(?:my|the|an?|me|him|her|them)$/;
/** A verdict on oneself is never said back, and "you" would change its referent. */
export const UNREPORTABLE_WORD = compilePatterns([
  ...WORDS.insults,
  ...WORDS.judgments,
  'your?',
]);
const ADJECTIVE_LEAD = compilePatterns(
  GRAMMAR.adjectiveLeads.map(lead => `${lead}$`),
);
const FINAL_WORDS = new PhraseSet(GRAMMAR.finalWords);
const DOUBLED_WORD = /\b(\w+) \1\b/;
/** Unexpanded shorthand such as "w", as opposed to the letter in "plan b". */
const STRAY_LETTER = /(?:^|(?<!\b(?:an?|plan|vitamin|type)) )[b-hj-z](?: |$)/;
/** Here "ruin" and "wreck" are no verdict on the user. */
const SPOILED_TIME =
  /\b(?:ruin|wreck)\w* my (?:whole |entire )?(?:day|night|morning|evening|week|weekend|month|mood|sleep)\b/;
/** With no subject, a verdict or a harmful aim escapes UNREPORTABLE_WORD: "worst mom ever". */
const UNQUOTABLE_WORDING = compilePatterns([
  ...GRAMMAR.unquotableWording,
  ...GRAMMAR.excludedPhrases,
]);
/** Spoken in the first person, these would sound like affirmations. */
const SELF_STATEMENT =
  /\bi (?:am|was|feel|look|keep|always|never|cannot|will|hate|do not)\b/;
const TIME_EXPRESSION = compilePatterns(GRAMMAR.timeExpressions);
/** Begins a part without which the clause keeps its meaning. */
const OPTIONAL_ENDING =
  /^(?:and (?:just|not|then|now|feel|still|it)|but|because|without|even|now that|(?:with |w )?no \w+ no|(?:that|who) (?:says|calls|tells)) /;

/** True when a second finite verb follows with nothing to join it: "you are old makes you sad". */
export function isRunOn({line}: ScriptLine): boolean {
  const words = splitWords(line.toLowerCase());
  let hasVerb = false;
  for (const [index, word] of words.entries()) {
    const isIntensifier = word === 'so' && !isStopWord(words[index + 1] ?? '');
    if (GRAMMAR.subordinators.includes(word) && !isIntensifier) {
      hasVerb = false;
    } else if (GRAMMAR.finiteVerbs.includes(word)) {
      if (hasVerb) {
        return true;
      }
      hasVerb = true;
    } else if (words[index - 1] === 'you' && words[index - 2] === 'that') {
      hasVerb = !GRAMMAR.fillers.includes(word) && word !== 'still';
    }
  }
  return false;
}

/** False for a clause that breaks off, or ends in a hashtag's word: "stuck at work tired". */
function hasProperEnd(clause: Clause): boolean {
  const lastIndex = clause.length - 1;
  const lastWord = getWord(clause, lastIndex);
  if (
    TOPICS.plain.feeling.includes(lastWord) &&
    GRAMMAR.genericNouns.includes(getWord(clause, lastIndex - 1))
  ) {
    return false;
  }
  if (TOPICS.plain.mood.includes(lastWord)) {
    return ADJECTIVE_LEAD.test(joinWords(clause.slice(0, -1)));
  }
  return (
    !isStopWord(lastWord) ||
    FINAL_WORDS.findStart(clause, clause.length) !== null
  );
}

function hasRepeatableWording(clause: Clause, clauseIndex: number): boolean {
  const text = joinWords(clause);
  return (
    clause.every(({spelling}) => spelling !== null) &&
    hasProperEnd(clause) &&
    // A later clause such as "I want to mend it" may depend on the one before.
    listContentStems(text).length >
      (clauseIndex > 0 && /\b(?:it|them|this|that|one)\b/.test(text) ? 1 : 0) &&
    !DOUBLED_WORD.test(text) &&
    !STRAY_LETTER.test(text) &&
    !UNREPORTABLE_WORD.test(text.replace(SPOILED_TIME, ''))
  );
}

export function isReportable(clause: Clause, clauseIndex: number): boolean {
  return (
    clause.length >= REPORTED_WORD_COUNT.min &&
    clause.length <= REPORTED_WORD_COUNT.max &&
    hasRepeatableWording(clause, clauseIndex)
  );
}

/** True for "migraine again" and "rent went up", but false for a description: "huge thighs". */
function describesEvent(clause: Clause): boolean {
  return (
    TIME_EXPRESSION.test(joinWords(clause)) ||
    (hasFiniteVerb(clause) && !hasTag(clause, 0, 'Adjective'))
  );
}

/** A quotation stays in the first person, so a statement about "I" would sound like an affirmation. */
export function isQuotable(clause: Clause, clauseIndex: number): boolean {
  const text = joinWords(clause);
  return (
    clause.length >= QUOTED_WORD_COUNT.min &&
    clause.length <= QUOTED_WORD_COUNT.max &&
    clause.every(({word}) => word !== 'i') &&
    describesEvent(clause) &&
    !UNQUOTABLE_WORDING.test(text) &&
    !isRunOn({line: text}) &&
    hasRepeatableWording(clause, clauseIndex)
  );
}

/** A whole text needs no grammar of its own, since it is quoted as the user wrote it. */
export function isQuotableText(tokens: Clause): boolean {
  const text = joinWords(tokens);
  return (
    tokens.length >= REPORTED_WORD_COUNT.min &&
    tokens.length <= REPORTED_WORD_COUNT.max &&
    !SELF_STATEMENT.test(text) &&
    !UNQUOTABLE_WORDING.test(text) &&
    hasRepeatableWording(tokens, 0)
  );
}

/** `clause`, then each leading part that ends in a noun before an optional ending, longest first. */
export function listLeadingParts(clause: Clause): Clause[] {
  const endIndexes = [...clause.keys()].filter(
    index =>
      OPTIONAL_ENDING.test(joinWords(clause.slice(index))) &&
      !isStopWord(getWord(clause, index - 1)) &&
      (hasTag(clause, index - 1, 'Noun') ||
        NUMBER.test(getWord(clause, index - 1))),
  );
  const parts = endIndexes
    .filter(index => index >= REPORTED_WORD_COUNT.min)
    .map(index => clause.slice(0, index))
    // A part must not keep the beginning of a list such as "no job no plan no hope".
    .filter(part => part.every(({word}) => word !== 'no'));
  return [clause, ...parts.reverse()];
}

export function hasFiniteVerb(clause: Clause): boolean {
  return clause.some(
    ({word, tags}, index) =>
      GRAMMAR.finiteVerbs.includes(word) ||
      (/[^'s]s$/.test(word) &&
        !isStopWord(word) &&
        PERSONS.findStart(clause, index) !== null) ||
      (tags.has('Verb') &&
        !word.endsWith('ing') &&
        !NOUN_OR_INFINITIVE_LEADS.includes(getWord(clause, index - 1))),
  );
}

/** True for a noun or gerund phrase: "too many deadlines", "juggling work and school". */
export function isFragment(clause: Clause): boolean {
  // A word that takes an object is a verb, whatever the tagger says: "my dog bit my kid".
  const hasObject = clause
    .slice(1)
    .some(
      ({word}, index) =>
        OBJECT_OPENING.test(word) &&
        !isStopWord(clause[index].word) &&
        !clause[index].word.endsWith('ing'),
    );
  return (
    FRAGMENT_OPENING.test(joinWords(clause)) &&
    !hasFiniteVerb(clause) &&
    !hasObject
  );
}
