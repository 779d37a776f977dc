import {isVowel} from '../text/sentence';

/** Consonant clusters that can start an English syllable. */
const LEGAL_ONSET =
  /^(?!NG$)([A-Z]*|[PBKGF] [LR]|(T|D|TH|SH) R|[TDKGS] W|S [PTKMNLF]|([PBKFMV]|HH) Y|S [PTK] R|S P L|S K W)$/;

/** Splits by the maximal onset principle. A word with no vowel ("hmm") is one syllable. */
export function splitIntoSyllables(phones: string[]): string[][] {
  const vowelIndexes = [...phones.keys()].filter(index =>
    isVowel(phones[index]),
  );
  const boundaries = vowelIndexes.slice(1).map((vowelIndex, previousIndex) => {
    let onsetIndex = vowelIndexes[previousIndex] + 1;
    while (!LEGAL_ONSET.test(phones.slice(onsetIndex, vowelIndex).join(' '))) {
      onsetIndex++;
    }
    return onsetIndex;
  });
  return [0, ...boundaries].map((startIndex, index) =>
    phones.slice(startIndex, boundaries[index]),
  );
}
