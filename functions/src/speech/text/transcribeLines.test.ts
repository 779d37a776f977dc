import {
  HETERONYMS,
  PRONUNCIATION_OVERRIDES,
} from '@sotto/content/pronunciation';
import {isSpeakableText} from '@sotto/domain/pacing';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {listWords} from './sentence';
import {transcribeLines} from './transcribeLines';

const ARPABET =
  /^(((A[AEHOWY]|E[HRY]|I[HY]|O[WY]|U[HW])[012]|[CDHSTZ]H|JH|NG|[BDFGKLMNPRSTVWYZ])( |$))+$/;

function transcribeWords(text: string) {
  return transcribeLines([text]).flatMap(listWords);
}

function getPronunciations(text: string, word: string) {
  return transcribeWords(text)
    .filter(candidate => candidate.text === word)
    .map(({phones}) => phones.join(' '));
}

test.each([
  ['Close your eyes.', 'close', 'K L OW1 Z'],
  ['Let your eyes close.', 'close', 'K L OW1 Z'],
  ['I keep my friends close.', 'close', 'K L OW1 S'],
  ['I live with purpose.', 'live', 'L IH1 V'],
  ['Welcome to this live session.', 'live', 'L AY1 V'],
  ['Calm lives in me.', 'lives', 'L IH1 V Z'],
  ['We share our lives.', 'lives', 'L AY1 V Z'],
  ['It is time to wind down.', 'wind', 'W AY1 N D'],
  ['Hear the wind in the trees.', 'wind', 'W IH1 N D'],
  ['Let the tears come.', 'tears', 'T IH1 R Z'],
  ['It tears me apart.', 'tears', 'T EH1 R Z'],
  ['I read every evening.', 'read', 'R IY1 D'],
  ['You have read this before.', 'read', 'R EH1 D'],
  ['I am fully present.', 'present', 'P R EH1 Z AH0 N T'],
  ['I present my ideas clearly.', 'present', 'P R IH0 Z EH1 N T'],
  ['I am calm and content.', 'content', 'K AH0 N T EH1 N T'],
  ['I create content every week.', 'content', 'K AA1 N T EH0 N T'],
  ['I use my voice.', 'use', 'Y UW1 Z'],
  ['It is a good use of time.', 'use', 'Y UW1 S'],
  ['I do not need to be perfect.', 'perfect', 'P ER1 F IH0 K T'],
  ['An old wound can rest.', 'wound', 'W UW1 N D'],
  ['EFT helps me.', 'eft', 'IY1 EH1 F T IY1'],
  ['I feel sooooo gooood', 'gooood', 'G UH1 D'],
  ['I feel sooooo gooood', 'sooooo', 'S OW1'],
  ['I ace my GCSEs.', 'gcses', 'JH IY1 S IY1 EH1 S IY1 Z'],
  ['I AM ENOUGH', 'am', 'AE1 M'],
  ['I wake at 6am', 'a.m', 'EY1 EH1 M'],
  ['Feel the air.', 'the', 'DH IY0'],
  ['My favourite colour.', 'colour', 'K AH1 L ER0'],
  ["Zoë's smile.", "zoe's", 'Z OW1 IY0 Z'],
  ['Jaws are unclenching.', 'unclenching', 'AH0 N K L EH1 N CH IH0 NG'],
  ['im calm', 'im', 'AY1 M'],
  ['I thank Priyanka.', 'priyanka', 'P R IH1 Y AE0 NG K AH0'],
  ['I am a constructor.', 'constructor', 'K AH0 N S T R AH1 K T ER0'],
])('in "%s", "%s" is %s', (text, word, expectedPhones) => {
  expect(getPronunciations(text, word)).toEqual([expectedPhones]);
});

test('one heteronym can take both pronunciations in a phrase', () => {
  expect(getPronunciations('Stay close and close your eyes.', 'close')).toEqual(
    ['K L OW1 S', 'K L OW1 Z'],
  );
});

test('every authored pronunciation is valid ARPAbet', () => {
  const pronunciations = [...HETERONYMS.values()]
    .flatMap(({verb, other}) => [verb, other])
    .concat([...PRONUNCIATION_OVERRIDES.values()]);

  expect(pronunciations.filter(phones => !ARPABET.test(phones))).toEqual([]);
});

test('any speakable text gives words that all have valid phones', () => {
  const speakableText = fc
    .string({maxLength: 60, size: 'max'})
    .filter(isSpeakableText);

  const lines = transcribeLines(
    fc.sample(speakableText, {seed: 1, numRuns: 200}),
  ).map(listWords);

  expect(lines).not.toContainEqual([]);
  expect(
    lines.flat().filter(({phones}) => !ARPABET.test(phones.join(' '))),
  ).toEqual([]);
});
