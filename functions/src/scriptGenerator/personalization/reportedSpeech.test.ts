import {expect, test} from 'vitest';

import {cleanText} from '../../text/cleanText';
import {reportStatements} from './reportedSpeech';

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
  'I keep thinking about about my grades',
])('the ill-formed %j is not said back', async text => {
  expect(await listStatements(text)).toEqual([]);
});
