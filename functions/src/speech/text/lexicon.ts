import {PRONUNCIATION_OVERRIDES} from '@sotto/content/pronunciation';
import {dictionary} from 'cmu-pronouncing-dictionary';

interface AffixRule {
  pattern: RegExp;
  /** Replacements for `pattern` that give the possible stems, most likely first. */
  stems: string[];
  addAffix: (stemPhones: string) => string;
}

const MIN_STEM_LENGTH = 3;
const MAX_AFFIX_COUNT = 2;

/** British spellings, then letters repeated for emphasis. */
const SPELLING_VARIANTS: [RegExp, string][] = [
  [/(?<=\w{2})our/, 'or'],
  [/(?<=\w{3}[iy])s(?=e|ing|ation)/, 'z'],
  [/(?<=[bt])re(?=s?$)/, 'er'],
  [/(?<=[bt])red$/, 'ered'],
  [/ll(?=ed|ing|er|or|ous)/, 'l'],
  [/(.)\1{2,}$/, '$1'],
  [/(.)\1{2,}/g, '$1$1'],
  [/(.)\1{2,}/g, '$1'],
];

function addPluralEnding(phones: string): string {
  if (/\b(S|Z|SH|ZH|CH|JH)$/.test(phones)) {
    return `${phones} IH0 Z`;
  }
  return /\b(P|T|K|F|TH)$/.test(phones) ? `${phones} S` : `${phones} Z`;
}

function addPastEnding(phones: string): string {
  if (/\b[TD]$/.test(phones)) {
    return `${phones} IH0 D`;
  }
  return /\b(P|K|F|TH|S|SH|CH)$/.test(phones) ? `${phones} T` : `${phones} D`;
}

const AFFIX_RULES: AffixRule[] = [
  {pattern: /'?s$/, stems: [''], addAffix: addPluralEnding},
  {pattern: /(?<=[sxzh])es$/, stems: [''], addAffix: addPluralEnding},
  {pattern: /ies$/, stems: ['y'], addAffix: addPluralEnding},
  {pattern: /^un/, stems: [''], addAffix: phones => `AH0 N ${phones}`},
  {
    pattern: /(.)(\1?)ed$/,
    stems: ['$1$2e', '$1$2', '$1'],
    addAffix: addPastEnding,
  },
  {
    pattern: /(.)(\1?)ing$/,
    stems: ['$1$2e', '$1$2', '$1'],
    addAffix: phones => `${phones} IH0 NG`,
  },
  {
    pattern: /ly$/,
    stems: [''],
    addAffix: phones => `${phones.replace(/ L$/, '')} L IY0`,
  },
  {pattern: /iness$/, stems: ['y'], addAffix: phones => `${phones} N AH0 S`},
  {pattern: /ness$/, stems: [''], addAffix: phones => `${phones} N AH0 S`},
  {pattern: /less$/, stems: [''], addAffix: phones => `${phones} L AH0 S`},
  {pattern: /^over/, stems: [''], addAffix: phones => `OW2 V ER0 ${phones}`},
];

function findEntry(word: string): string | undefined {
  // Some dictionary entries end in a comment.
  const entry = Object.hasOwn(dictionary, word)
    ? dictionary[word].replace(/ #.*/, '')
    : undefined;
  return PRONUNCIATION_OVERRIDES.get(word) ?? entry;
}

function findEntryInAnySpelling(word: string): string | undefined {
  return (
    findEntry(word) ??
    SPELLING_VARIANTS.map(([pattern, replacement]) =>
      findEntry(word.replace(pattern, replacement)),
    ).find(Boolean)
  );
}

function deriveEntry(word: string, maxAffixCount: number): string | undefined {
  const entry = findEntryInAnySpelling(word);
  if (entry !== undefined || maxAffixCount === 0) {
    return entry;
  }
  return AFFIX_RULES.filter(({pattern}) => pattern.test(word))
    .flatMap(({pattern, stems, addAffix}) =>
      stems
        .map(replacement => word.replace(pattern, replacement))
        .filter(stem => stem.length >= MIN_STEM_LENGTH)
        .flatMap(stem => deriveEntry(stem, maxAffixCount - 1) ?? [])
        .map(addAffix),
    )
    .at(0);
}

/** Finds a lower-case word, a spelling variant or its stem in the overrides or the CMU dictionary. */
export function lookUpWord(word: string): string[] | undefined {
  return deriveEntry(word, MAX_AFFIX_COUNT)?.split(' ');
}

/** The phones of the names of the letters in `word`. A final "s" or "'s" after capitals is a plural. */
export function spellWord(word: string): string[] {
  const letters = word.replace(/(?<=[A-Z])'?s$/, '');
  const phones = [...letters.toLowerCase().replace(/[^a-z]/g, '')]
    .map(letter => dictionary[`${letter}.`])
    .join(' ');
  return (letters === word ? phones : addPluralEnding(phones)).split(' ');
}
