import {GRAMMAR, TOPICS, WORDS} from '@sotto/content/lexicon';
import type {ScriptLine} from '@sotto/domain/scripts';

import {isStopWord, listContentStems} from '../../text/contentStems';
import {PERSONS} from '../../text/slots/phraseGrammar';
import {PhraseSet} from '../../text/slots/PhraseSet';
import {getWord, joinWords} from '../../text/slots/tokens';
import type {Clause} from '../../text/slots/tokens';
import {compilePatterns, splitWords} from '../../text/words';

const WORD_COUNT_LIMITS = {min: 3, max: 20};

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

export function isReportable(clause: Clause, clauseIndex: number): boolean {
  const text = joinWords(clause);
  return (
    clause.length >= WORD_COUNT_LIMITS.min &&
    clause.length <= WORD_COUNT_LIMITS.max &&
    clause.every(({spelling}) => spelling !== null) &&
    hasProperEnd(clause) &&
    // A later clause such as "I want to mend it" may depend on the one before.
    listContentStems(text).length >
      (clauseIndex > 0 && /\b(?:it|them|this|that|one)\b/.test(text) ? 1 : 0) &&
    !DOUBLED_WORD.test(text) &&
    !UNREPORTABLE_WORD.test(text)
  );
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
