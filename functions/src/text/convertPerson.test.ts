import {expect, test} from 'vitest';

import {convertToFirstPerson, convertToSecondPerson} from './convertPerson';

test.each([
  ['I wore hand-me-downs', 'You wore hand-me-downs'],
  ['I trust myself when I am tired.', 'You trust yourself when you are tired.'],
  ['finish what I start', 'finish what you start'],
  [
    "My boss knows I'm right. I was calm.",
    "Your boss knows you're right. You were calm.",
  ],
  ['wake at 5 am', 'wake at 5 am'],
])('%j in the second person is %j', (text, expected) => {
  expect(convertToSecondPerson(text)).toBe(expected);
});

test('the first person distinguishes a subject from an object', () => {
  expect(convertToFirstPerson('you know they are glad of you')).toBe(
    'i know they are glad of me',
  );
});
