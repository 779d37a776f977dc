import fc from 'fast-check';
import {expect, test} from 'vitest';

import {normalizeText} from './normalizeText';
import {listWords} from './sentence';
import {splitSentences} from './splitSentences';

/** Sentences are joined by " | ". */
function getSpokenText(text: string) {
  return splitSentences(normalizeText(text))
    .map(sentence => listWords([sentence]).join(' ').toLowerCase())
    .join(' | ');
}

test.each([
  ['I walk 10,000 steps', 'i walk ten thousand steps'],
  ['3.5 hours', 'three point five hours'],
  ['my 21st birthday', 'my twenty first birthday'],
  [
    'since 1998, 2005 and 2024',
    'since nineteen ninety eight two thousand five and twenty twenty four',
  ],
  ['in my 30s', 'in my thirties'],
  ['rate it 0-10', 'rate it zero to ten'],
  ['4-7-8 breathing', 'four seven eight breathing'],
  ['a 90-day plan', 'a ninety day plan'],
  ['it is a 7/10', 'it is a seven out of ten'],
  ['1½ cups', 'one and one half cups'],
  ['100% me', 'one hundred percent me'],
  ['my #1 goal', 'my number one goal'],
  ['it is -5°', 'it is minus five degrees'],
  ['code 0123', 'code zero one two three'],
  ['Call 988', 'call nine eight eight'],
  ['or 116 123 in the UK', 'or one one six one two three in the uk'],
  ['$1', 'one dollar'],
  ['$5,000.', 'five thousand dollars'],
  ['£12.50', 'twelve pounds and fifty pence'],
  ['$0.99', 'ninety nine cents'],
  ['$10k/month', 'ten thousand dollars per month'],
  ['€1.5 million', 'one point five million euros'],
  ['I save 200$', 'i save two hundred dollars'],
  ['at 6:05', 'at six oh five'],
  ['at 7:00', "at seven o'clock"],
  ['at 22:30', 'at twenty two thirty'],
  ['at 5am I rise', 'at five a.m i rise'],
  ['at 7:30 p.m. each day', 'at seven thirty p.m each day'],
  ['I stop at 6 p.m. Then I rest.', 'i stop at six p.m | then i rest'],
  ['1 km in 20mins', 'one kilometer in twenty minutes'],
  ['I trust Dr. Patel and Mrs Lee.', 'i trust doctor patel and missus lee'],
  ['i see dr. patel', 'i see doctor patel'],
  ['St. John on Main St', 'saint john on main street'],
  ['rest, e.g. a nap, etc.', 'rest for example a nap et cetera'],
  ['calm & kind 24/7', 'calm and kind twenty four seven'],
  ['José, Zoë and Søren', 'jose zoe and soren'],
  ['I’m 𝐜𝐚𝐥𝐦', "i'm calm"],
  ['I am calm 😌✨', 'i am calm'],
  ['I ❤️ my life', 'i love my life'],
  ['I did it :D', 'i did it'],
])('"%s" is read as "%s"', (text, expectedText) => {
  expect(getSpokenText(text)).toBe(expectedText);
});

test('no digit is left for the tokenizer to skip', () => {
  const numericText = fc.string({
    unit: fc.constantFrom(...'00123456789$£.,:/-% kmsthap'),
    maxLength: 40,
    size: 'max',
  });

  fc.assert(
    fc.property(numericText, text => !/\d/.test(normalizeText(text))),
    {seed: 1, numRuns: 1000},
  );
});
