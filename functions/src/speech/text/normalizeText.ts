import {
  CURRENCY_NAMES,
  SYMBOL_NAMES,
  TITLE_ABBREVIATIONS,
  WORD_ABBREVIATIONS,
} from '@sotto/content/pronunciation';
import {foldLatinText} from '@sotto/domain/pacing';

import {expandNumbers} from './expandNumbers';
import {applyRules, createAlternation, type RewriteRule} from './rewriteRules';

const TITLE = createAlternation(TITLE_ABBREVIATIONS);
const ABBREVIATION = String.raw`(?<![\w'$£€])${createAlternation(WORD_ABBREVIATIONS)}(?![\w'])`;
/** After an abbreviation, a period ends the sentence only before a capital other than "I". */
const NON_FINAL_PERIOD = String.raw`\.(?=,| +(?:[^A-Z ]|I\b))`;

const EMOJI_RULES: RewriteRule[] = [
  [
    /\b(I|we) *(?:[❤♥💕💖💗💙💚💛💜🧡]+|<3) *(?=[a-z])/giu,
    (_, subject) => `${subject} love `,
  ],
  [/(?<=[A-Za-z][.!?,]* )(?:[:;]-?[()DP]|<3)(?=\s|$)/g, () => ','],
];

const ABBREVIATION_RULES: RewriteRule[] = [
  [
    new RegExp(String.raw`\b${TITLE}(?:\. ?| )(?=[A-Z][a-z'])`, 'g'),
    (_, title) => `${TITLE_ABBREVIATIONS.get(title)} `,
  ],
  [
    new RegExp(ABBREVIATION + NON_FINAL_PERIOD, 'g'),
    (_, abbreviation) => abbreviation,
  ],
  [
    new RegExp(String.raw`(?<=[A-Za-z]\.[A-Za-z])${NON_FINAL_PERIOD}`, 'g'),
    () => '',
  ],
  [
    new RegExp(ABBREVIATION, 'gi'),
    abbreviation => `${WORD_ABBREVIATIONS.get(abbreviation.toLowerCase())}`,
  ],
];

const SYMBOL_RULES: RewriteRule[] = [
  [
    new RegExp(createAlternation(SYMBOL_NAMES), 'g'),
    symbol => ` ${SYMBOL_NAMES.get(symbol)} `,
  ],
  [
    new RegExp(`${createAlternation(CURRENCY_NAMES)}+`, 'g'),
    (_, symbol) => ` ${CURRENCY_NAMES.get(symbol)?.major[1]} `,
  ],
  [/\/ ?(?=(?:hour|day|night|week|month|year)\b)/gi, () => ' per '],
  [/(?<=\w)\.(?=(?:com|org|net)\b)/g, () => ' dot '],
];

/** Rewrites `text` as words and punctuation. Emoji that replace no word are left for the tokenizer to skip. */
export function normalizeText(text: string): string {
  const plainText = applyRules(foldLatinText(text), [
    ...EMOJI_RULES,
    ...ABBREVIATION_RULES,
  ]);
  return applyRules(expandNumbers(plainText), SYMBOL_RULES);
}
