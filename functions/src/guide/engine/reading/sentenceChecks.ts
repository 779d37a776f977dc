import {REFLECTION_LEXICON} from '@sotto/content/guide';
import {WORDS} from '@sotto/content/lexicon';

import {getWord, hasTag, joinWords} from '../../../text/slots/tokens';
import {compilePatterns} from '../../../text/words';
import {compileOpenings} from './patterns';
import {hasComma, type Sentence, sliceAfter} from './sentences';

const MAX_WORD_COUNT = 28;
const MIN_STATEMENT_WORD_COUNT = 3;

const SUBJECT_PRONOUNS = ['i', 'he', 'she', 'they', 'we'];
const UNSAFE_WORDING = compilePatterns([
  ...WORDS.insults,
  ...REFLECTION_LEXICON.malformed,
]);
const CONVERSION_HAZARD = compilePatterns(REFLECTION_LEXICON.conversionHazards);
const TIME_OPENING = compileOpenings(REFLECTION_LEXICON.timeOpenings);
const SUBJECT = compileOpenings(REFLECTION_LEXICON.subjects);
const ADVERB = compileOpenings(REFLECTION_LEXICON.adverbs);
const AUXILIARY = compileOpenings(REFLECTION_LEXICON.auxiliaries);

function isRunOn(sentence: Sentence): boolean {
  return sentence.some(
    ({word}, index) =>
      index > 0 &&
      SUBJECT_PRONOUNS.includes(word) &&
      !hasComma(sentence, index - 1) &&
      !REFLECTION_LEXICON.clauseLinks.includes(getWord(sentence, index - 1)),
  );
}

/** True when the sentence's first verb is in the past tense. */
export function isNarrative(sentence: Sentence): boolean {
  const verb = sentence.find(({tags}) => tags.has('Verb'));
  return verb?.tags.has('PastTense') ?? false;
}

/** True for a short, correctly spelled sentence that holds no insult. */
export function isQuotable(sentence: Sentence): boolean {
  return (
    sentence.length > 0 &&
    sentence.length <= MAX_WORD_COUNT &&
    sentence.every(({spelling}) => spelling !== null) &&
    !UNSAFE_WORDING.test(joinWords(sentence))
  );
}

/** True when the sentence also stays grammatical in the second person. */
export function isConvertible(sentence: Sentence): boolean {
  return (
    isQuotable(sentence) &&
    !isRunOn(sentence) &&
    !CONVERSION_HAZARD.test(joinWords(sentence))
  );
}

/** A convertible sentence with a subject and a finite verb, after an optional phrase of time. */
export function isStatement(sentence: Sentence): boolean {
  const mainClause = sliceAfter(sentence, TIME_OPENING) ?? sentence;
  const afterSubject = sliceAfter(mainClause, SUBJECT) ?? [];
  const predicate = sliceAfter(afterSubject, ADVERB) ?? afterSubject;
  const isPluralForm = ['i', 'we', 'they'].includes(getWord(mainClause, 0));
  const hasFiniteVerb =
    AUXILIARY.test(joinWords(predicate)) ||
    hasTag(predicate, 0, 'PastTense') ||
    (hasTag(predicate, 0, 'PresentTense') &&
      !hasTag(predicate, 0, 'Gerund') &&
      hasTag(predicate, 0, 'Infinitive') === isPluralForm);
  return (
    mainClause.length >= MIN_STATEMENT_WORD_COUNT &&
    hasFiniteVerb &&
    isConvertible(mainClause)
  );
}
