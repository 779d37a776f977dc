import {REPLY_LEXICON} from '@sotto/content/guide';

import {compilePatterns, splitWords} from '../../../text/words';
import {compileOpenings} from './patterns';
import {findShortReply} from './shortReplies';

const MAX_TERSE_WORD_COUNT = 3;

const CLAUSE_END = /(?<=[.,] )/;
const FINAL_PUNCTUATION = /[.,] $/;
const LEADING_FILLERS = new RegExp(
  `^(?:(?:${REPLY_LEXICON.leadingFillers.join('|')}) )+`,
);
const TRAILING_FILLERS = new RegExp(
  `(?:,? (?:${REPLY_LEXICON.trailingFillers.join('|')}))+$`,
);
const FINAL_QUESTION = new RegExp(
  `(?<=[.,] )(?:(?:so|and|but|like) )?(?:${REPLY_LEXICON.questionOpenings.join('|')})\\b[^.,]*$`,
);
const REJECTION = compileOpenings(REPLY_LEXICON.rejections);
const RESTATEMENT = compilePatterns(REPLY_LEXICON.restatements);

/** Turns a dictated "comma" into punctuation, and an opening thumbs-up into a word. */
export function replaceSymbols(typedText: string): string {
  return Object.entries(REPLY_LEXICON.textReplacements).reduce(
    (text, [pattern, replacement]) =>
      text.replace(new RegExp(pattern, 'gi'), replacement),
    typedText,
  );
}

export function isTerse(cleanedText: string): boolean {
  return splitWords(cleanedText).length <= MAX_TERSE_WORD_COUNT;
}

export function removeFillers(text: string): string {
  return text.replace(LEADING_FILLERS, '').replace(TRAILING_FILLERS, '');
}

function removeClauses(
  cleanedText: string,
  isRemoved: (clause: string) => boolean,
): string {
  return cleanedText
    .split(CLAUSE_END)
    .filter(clause => !isRemoved(clause.replace(FINAL_PUNCTUATION, '')))
    .join('')
    .replace(FINAL_PUNCTUATION, '');
}

/** The question in "I cry most days. Is that normal". */
export function findFinalQuestion(cleanedText: string): string | null {
  return FINAL_QUESTION.exec(cleanedText)?.[0] ?? null;
}

/** What an answer says, without its fillers, its final question and clauses such as "I do not know". */
export function extractContent(cleanedText: string): string {
  return removeFillers(
    removeClauses(
      cleanedText.replace(FINAL_QUESTION, ''),
      clause => findShortReply(clause) !== null,
    ),
  );
}

/** What a correction or a change of topic puts in place of the old one: "invisible" in "not lonely, more like invisible". */
export function extractReplacement(cleanedText: string): string {
  const replacement = cleanedText.split(RESTATEMENT).at(-1) ?? '';
  return extractContent(
    removeClauses(replacement.replace(/^[., ]+/, ''), clause =>
      REJECTION.test(removeFillers(clause)),
    ),
  );
}
