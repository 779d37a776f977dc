import {ANSWER_LEXICON, FEELING_WORDS} from '@sotto/content/guide';
import {WORDS} from '@sotto/content/lexicon';

import {compilePatterns, splitWords} from '../../../text/words';

const MAX_FEELING_COUNT = 2;
const MAX_FRAGMENT_WORD_COUNT = 3;

const FEELINGS = new Map(
  Object.entries(FEELING_WORDS).flatMap(([categoryId, words]) =>
    Object.entries(words).map(
      ([word, adjective]) => [word, {adjective, categoryId}] as const,
    ),
  ),
);
const FEELING_WORD = compilePatterns([...FEELINGS.keys()], 'g');
const INSULT = compilePatterns(WORDS.insults, 'g');
const SELF_JUDGMENT = compilePatterns(ANSWER_LEXICON.selfJudgments);
const SELF_REFERENCE = compilePatterns(ANSWER_LEXICON.selfReferences);
const OTHER_SUBJECT = compilePatterns(ANSWER_LEXICON.otherSubjects);
const FINAL_NEGATION = new RegExp(
  `\\b(?:${ANSWER_LEXICON.negation.join('|')}) $`,
);
const BEFORE_FEELING = new RegExp(ANSWER_LEXICON.beforeFeeling);
const AFTER_FEELING = new RegExp(ANSWER_LEXICON.afterFeeling);
const THROUGH_FIRST_PERSON = /^.*\b(?:i|me)\b/;

export interface Feelings {
  /** Completes "feeling…": "ashamed and angry". */
  phrase: string;
  /** The category of the first feeling. */
  categoryId: string;
}

/** The part of the clause that precedes `index`. */
function getClauseStart(text: string, index: number): string {
  return text.slice(0, index).replace(/^.*[.,] /, '');
}

function isNegated(text: string, index: number): boolean {
  return FINAL_NEGATION.test(getClauseStart(text, index));
}

function isAboutUser(text: string, index: number): boolean {
  const afterFirstPerson = getClauseStart(text, index).replace(
    THROUGH_FIRST_PERSON,
    '',
  );
  return !OTHER_SUBJECT.test(afterFirstPerson) && !isNegated(text, index);
}

/** "Low" is a feeling in "I feel low", but not in "low pay". */
function isUsedAsFeeling(word: string, text: string, index: number): boolean {
  return (
    !ANSWER_LEXICON.ambiguousFeelings.includes(word) ||
    (BEFORE_FEELING.test(getClauseStart(text, index)) &&
      AFTER_FEELING.test(text.slice(index + word.length)))
  );
}

/** The user's own feelings: "I am not angry" and "he was angry" name none. */
export function findFeelings(content: string): Feelings | null {
  const feelings = [...content.matchAll(FEELING_WORD)]
    .filter(
      ({0: word, index}) =>
        isAboutUser(content, index) && isUsedAsFeeling(word, content, index),
    )
    .flatMap(([word]) => FEELINGS.get(word) ?? []);
  if (feelings.length === 0) {
    return null;
  }
  const adjectives = new Set(feelings.map(({adjective}) => adjective));
  return {
    phrase: [...adjectives].slice(0, MAX_FEELING_COUNT).join(' and '),
    categoryId: feelings[0].categoryId,
  };
}

export function hasSelfJudgment(content: string): boolean {
  const isFragment =
    splitWords(content).length <= MAX_FRAGMENT_WORD_COUNT &&
    !content.includes(' like ');
  return (
    SELF_JUDGMENT.test(content) ||
    [...content.matchAll(INSULT)].some(
      ({index}) =>
        isAboutUser(content, index) &&
        (isFragment || SELF_REFERENCE.test(getClauseStart(content, index))),
    )
  );
}
