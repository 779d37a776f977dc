import {expect, test} from 'vitest';

import {cleanText} from '../../text/cleanText';
import {reportKeyword, reportStatements} from './reportedSpeech';

async function listStatements(text: string): Promise<string[]> {
  const statements = await reportStatements(await cleanText(text));
  return statements.map(({line}) => line);
}

test.each([
  ['My wife and I argue a lot', 'You said that you and your wife argue a lot.'],
  ['got a speeding ticket', 'You said that you got a speeding ticket.'],
  ['customers were rude today', 'You said that customers were rude today.'],
  [
    'trying to find a flat is a nightmare',
    'You said that trying to find a flat is a nightmare.',
  ],
  [
    'trust my serve on break point',
    'You said that you want to trust your serve on break point.',
  ],
  [
    'she picked up the last of her stuff',
    'You said that she picked up the last of her stuff.',
  ],
  ['boss moved the deadline', 'You said that your boss moved the deadline.'],
  ['signed the papers today', 'You said that you signed the papers today.'],
  [
    'been lying awake all week',
    'You said that you have been lying awake all week.',
  ],
  [
    'why does one bad review ruin my whole month',
    'You came with a question. Why does one bad review ruin your whole month?',
  ],
  ['Migraine again', 'You put it this way: “migraine again”.'],
  ['juggling work and school', 'You wrote about juggling work and school.'],
  [
    'Nobody ever texts me first',
    'It seems to you that nobody ever texts you first.',
  ],
  [
    "Why don't I feel close to anyone?",
    'You asked why you do not feel close to anyone.',
  ],
  [
    'Why does my sister ignore me?',
    'You came with a question. Why does your sister ignore you?',
  ],
])('%j is said back as %j', async (text, expected) => {
  expect(await listStatements(text)).toEqual([expected]);
});

test.each([
  'I am a terrible mother',
  'I am not good enough',
  'I hate my body',
  'worst mom ever',
  'huge thighs',
  'unfit to be a nurse',
  'he is too good for me',
  'I ruin everything',
  '35 single broke and going nowhere',
  'I am the reason my parents split up',
  'I will never be happy',
  'I cannot do anything right',
  'Why does nobody want to be around me?',
  'My sister is better than me',
])('the verdict %j is not said back', async text => {
  expect(await listStatements(text)).toEqual([]);
});

test.each([
  'I am working so late makes me sad',
  'I am stuck at work tired',
  'I am worried x my exam',
  'I keep thinking about about my grades',
])('the ill-formed %j is not said back', async text => {
  expect(await listStatements(text)).toEqual([]);
});

test.each([
  [
    "quiet the voice that says I'm useless",
    'You said that you want to quiet the voice.',
  ],
  [
    'turning 40 next week w no job no plan no hope',
    'You wrote about turning 40 next week.',
  ],
])('%j is cut before its verdict', async (text, expected) => {
  expect(await listStatements(text)).toEqual([expected]);
});

test('a question is separated from the statement before it', async () => {
  expect(
    await listStatements('my labs are fine so why am I wiped out by noon'),
  ).toEqual([
    'You said that your labs are fine.',
    'You asked why you are wiped out by noon.',
  ]);
});

test('a word that describes the user is not named as the keyword', async () => {
  expect(
    await reportKeyword('starting to think i am unemployable', 'career'),
  ).toEqual([]);
});
