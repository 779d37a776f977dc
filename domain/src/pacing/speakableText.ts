import type {ScriptLine} from '../scripts';

/** Characters that Unicode decomposition does not reduce to ASCII. */
const ASCII_EQUIVALENTS: [RegExp, string][] = [
  [/[‘’ʻʼ`]/g, "'"],
  [/[‐−]/g, '-'],
  [/⁄/g, '/'],
  [/[ßẞ]/g, 'ss'],
  [/æ/gi, 'ae'],
  [/œ/gi, 'oe'],
  [/ø/gi, 'o'],
  [/ł/gi, 'l'],
  [/đ/gi, 'd'],
  [/ħ/gi, 'h'],
  [/[ðþ]/gi, 'th'],
  [/ı/g, 'i'],
];
const ACCENT_OR_INVISIBLE_CHARACTER = /[\p{M}\p{Cf}]/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const ASCII_LETTERS_AND_DIGITS = /[a-z0-9]/gi;

/** Reduces Latin letters and typographic variants to ASCII. Other characters are kept. */
export function foldLatinText(text: string): string {
  const decomposedText = text
    .replace(/´/g, "'")
    .replace(/[™℠]/g, '')
    .replace(/(\d)([¼-¾⅐-⅞])/g, '$1 $2')
    .normalize('NFKD')
    .replace(ACCENT_OR_INVISIBLE_CHARACTER, '');
  return ASCII_EQUIVALENTS.reduce(
    (result, [pattern, equivalent]) => result.replace(pattern, equivalent),
    decomposedText,
  );
}

/** True when `text` has at least one word, and no word that the voices would have to skip. */
export function isSpeakableText(text: string): boolean {
  const foldedText = foldLatinText(text);
  const remainder = foldedText.replace(ASCII_LETTERS_AND_DIGITS, '');
  return remainder !== foldedText && !LETTER_OR_DIGIT.test(remainder);
}

export function findUnspeakableLineIndex(
  script: readonly ScriptLine[],
): number | null {
  const lineIndex = script.findIndex(({line}) => !isSpeakableText(line));
  return lineIndex === -1 ? null : lineIndex;
}
