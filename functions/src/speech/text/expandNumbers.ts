import {
  CURRENCY_NAMES,
  FRACTION_NAMES,
  MAGNITUDE_NAMES,
  UNIT_NAMES,
} from '@sotto/content/pronunciation';

import {
  spellDigitPair,
  spellDigits,
  spellNumber,
  spellOrdinal,
  spellQuantity,
  spellYear,
} from './numberWords';
import {applyRules, createAlternation, type RewriteRule} from './rewriteRules';

const NUMERAL = String.raw`((?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+)?)`;
const CURRENCY = createAlternation(CURRENCY_NAMES);
const AMOUNT = String.raw`${NUMERAL}(?: ?${createAlternation(MAGNITUDE_NAMES)}\b)?`;
const UNIT = createAlternation(UNIT_NAMES);
/** As in "call 911" and in the guide's crisis lines: "116 123 in the UK". */
const TELEPHONE_NUMBER =
  /(?<=\b(?:[Cc]all|[Dd]ial|[Tt]ext) )\d{3}(?: \d{3})?\b(?!,\d)|(?<=[ (])\d{3}(?: \d{3})?(?= in the U[SK]\b)/g;

function spellMoney(
  symbol: string,
  numeral: string,
  magnitude?: string,
): string {
  const {major = [], minor = []} = CURRENCY_NAMES.get(symbol) ?? {};
  if (magnitude) {
    const magnitudeName = MAGNITUDE_NAMES.get(magnitude.toLowerCase());
    return `${spellNumber(numeral)} ${magnitudeName} ${major[1]}`;
  }
  const [integerPart, decimalPart = ''] = numeral.split('.');
  if (decimalPart.length > 2) {
    return spellQuantity(numeral, major);
  }
  const minorAmount = Number(decimalPart.padEnd(2, '0'));
  const majorWords = spellQuantity(integerPart, major);
  const minorWords = spellQuantity(String(minorAmount), minor);
  if (minorAmount === 0) {
    return majorWords;
  }
  return integerPart === '0' ? minorWords : `${majorWords} and ${minorWords}`;
}

function spellTime(hour: string, minute = '00', meridiem?: string): string {
  const suffix = meridiem ? ` ${meridiem.toUpperCase()}.M` : '';
  if (minute !== '00' || Number(hour) > 12) {
    return spellDigitPair(hour, minute) + suffix;
  }
  return spellNumber(String(Number(hour))) + (suffix || " o'clock");
}

function spellDecade(digits: string): string {
  const words = digits.length === 4 ? spellYear(digits) : spellNumber(digits);
  return `${words.replace(/y$/, 'ie')}s`;
}

/** Specific forms come first; the last rule takes every remaining digit. */
const NUMBER_RULES: RewriteRule[] = [
  [TELEPHONE_NUMBER, digits => spellDigits(digits.replace(' ', ''))],
  [
    /(?<![\d-])(\d{1,3}|\d{4}(?=.\d{4}))[-–](?=\d+(?![\d-]))/g,
    (_, start) => `${start} to `,
  ],
  [/(?<=^|\s)-(?=\d)/g, () => 'minus '],
  [/(?<=^|\s)\.(?=\d)/g, () => '0.'],
  [/#(?=\d)/g, () => 'number '],
  [
    /\b(1[0-2]|0?[1-9])(?:[:.]([0-5]\d))? ?([ap])\.?m\b/gi,
    (_, hour, minute, meridiem) => spellTime(hour, minute, meridiem),
  ],
  [
    /\b([01]?\d|2[0-3]):([0-5]\d)\b/g,
    (_, hour, minute) => spellTime(hour, minute),
  ],
  [
    new RegExp(`${CURRENCY} ?${AMOUNT}`, 'gi'),
    (_, symbol, numeral, magnitude) =>
      ` ${spellMoney(symbol, numeral, magnitude)} `,
  ],
  [
    new RegExp(`${AMOUNT} ?${CURRENCY}`, 'gi'),
    (_, numeral, magnitude, symbol) =>
      ` ${spellMoney(symbol, numeral, magnitude)} `,
  ],
  [/\b(\d{1,9})(?:st|nd|rd|th)\b/gi, (_, digits) => spellOrdinal(digits)],
  [/\b((?:19|20)\d0|[1-9]0)'?s\b/g, (_, digits) => spellDecade(digits)],
  [/(?<=\d) (?=[1-3]\/[2-4]\b)/g, () => ' and '],
  [
    /(?<!\/)\b(\d+)\/(\d+)\b(?!\/)/g,
    (fraction, numerator, denominator) =>
      FRACTION_NAMES.get(fraction) ?? `${numerator} out of ${denominator}`,
  ],
  [
    new RegExp(String.raw`\b${NUMERAL} ?${UNIT}\b`, 'gi'),
    (_, numeral, unit) =>
      spellQuantity(numeral, UNIT_NAMES.get(unit.toLowerCase()) ?? []),
  ],
  [/(?<!\d[.,])\b(?:19|20)\d\d\b(?![.,]\d)/g, spellYear],
  [new RegExp(NUMERAL, 'g'), numeral => ` ${spellNumber(numeral)} `],
];

/** Replaces every number, time and amount of money in `text` with words. */
export function expandNumbers(text: string): string {
  return applyRules(text, NUMBER_RULES);
}
