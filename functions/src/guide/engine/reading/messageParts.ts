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
const FINAL_QUESTION_MARK = /\?[^a-z]*$/i;
const REJECTION = compileOpenings(REPLY_LEXICON.rejections);
const RESTATEMENT = compilePatterns(REPLY_LEXICON.restatements);

/** Turns a dictated "comma" into punctuation, and an opening thumbs-up into a word. */
export function replaceSymbols(typedText: string): string {
  return Object.entries(REPLY_LEXICON.textReplacements).reduce(
    (text, [pattern, replacement]) =>
      text.replace(new RegExp(pattern, 'giu'), replacement),
    typedText,
  );
}

export function isTerse(cleanedText: string): boolean {
  return splitWords(cleanedText).length <= MAX_TERSE_WORD_COUNT;
}

export function removeFillers(text: string): string {
  return text.replace(LEADING_FILLERS, '').replace(TRAILING_FILLERS, '');
}

/** The question in "I cry most days. Is that normal". */
export function findFinalQuestion(
  cleanedText: string,
  typedText: string,
): string | null {
  const sentences = cleanedText.split('. ');
  return sentences.length > 1 && FINAL_QUESTION_MARK.test(typedText)
    ? sentences[sentences.length - 1]
    : (FINAL_QUESTION.exec(cleanedText)?.[0] ?? null);
}

/** What an answer says, without its fillers, its final question and an outer clause such as "I do not know". */
export function extractContent(cleanedText: string, typedText = ''): string {
  const finalQuestion = findFinalQuestion(cleanedText, typedText) ?? '';
  const clauses = cleanedText
    .slice(0, cleanedText.length - finalQuestion.length)
    .split(CLAUSE_END);
  const hasContent = (clause: string): boolean =>
    findShortReply(clause.replace(FINAL_PUNCTUATION, '')) === null;
  return removeFillers(
    clauses
      .slice(
        clauses.findIndex(hasContent),
        clauses.findLastIndex(hasContent) + 1,
      )
      .join('')
      .replace(FINAL_PUNCTUATION, ''),
  );
}

/** What a correction or a change of topic puts in place of the old one: "invisible" in "not lonely, more like invisible". */
export function extractReplacement(cleanedText: string): string {
  const replacement = cleanedText.split(RESTATEMENT).at(-1) ?? '';
  return extractContent(
    replacement
      .replace(/^[., ]+/, '')
      .split(CLAUSE_END)
      .filter(
        clause =>
          !REJECTION.test(removeFillers(clause.replace(FINAL_PUNCTUATION, ''))),
      )
      .join('')
      .replace(FINAL_PUNCTUATION, ''),
  );
}
