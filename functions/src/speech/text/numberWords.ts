import {toOrdinal, toWords} from 'to-words/en-US';

/** Longer digit strings are codes or telephone numbers, unless they have thousands separators. */
const MAX_PLAIN_DIGIT_COUNT = 9;
const MAX_SEPARATED_DIGIT_COUNT = 15;

export function spellDigits(digits: string): string {
  return [...digits].map(digit => toWords(Number(digit))).join(' ');
}

function isQuantity(numeral: string): boolean {
  const maxDigitCount = numeral.includes(',')
    ? MAX_SEPARATED_DIGIT_COUNT
    : MAX_PLAIN_DIGIT_COUNT;
  return (
    numeral.replaceAll(',', '').length <= maxDigitCount && !/^0\d/.test(numeral)
  );
}

/** `numeral` may have thousands separators and a decimal part. */
export function spellNumber(numeral: string): string {
  const [integerPart, decimalPart] = numeral.split('.');
  const digits = integerPart.replaceAll(',', '');
  const words = isQuantity(integerPart)
    ? toWords(Number(digits))
    : spellDigits(digits);
  const decimalWords = decimalPart ? ` point ${spellDigits(decimalPart)}` : '';
  return (words + decimalWords).toLowerCase();
}

export function spellOrdinal(digits: string): string {
  return toOrdinal(Number(digits)).toLowerCase();
}

export function spellQuantity(
  numeral: string,
  [singular, plural]: string[],
): string {
  return `${spellNumber(numeral)} ${numeral === '1' ? singular : plural}`;
}

/** Reads two groups as in years and clock times: "nineteen oh five", "eighteen hundred". */
export function spellDigitPair(
  firstGroup: string,
  secondGroup: string,
): string {
  const [firstWords, secondWords] = [firstGroup, secondGroup].map(group =>
    spellNumber(String(Number(group))),
  );
  if (secondGroup === '00') {
    return `${firstWords} hundred`;
  }
  return `${firstWords} ${secondGroup.startsWith('0') ? 'oh ' : ''}${secondWords}`;
}

export function spellYear(digits: string): string {
  return digits.startsWith('200')
    ? spellNumber(digits)
    : spellDigitPair(digits.slice(0, 2), digits.slice(2));
}
