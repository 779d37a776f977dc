import {expect, test} from 'vitest';

import {normalizeText} from './normalizeText';

test.each([
  ['HELP ME FOCUS!!!!', 'help me focus'],
  ['I’m not “good enough”', 'i am not good enough'],
  ['wanna sleep 😴 but i cant lol', 'want to sleep but i cannot'],
  ['save $5,000.50 by 6:30', 'save $5,000.50 by 6:30'],
  ['goals:\n1. sleep by 11\n2. read more', 'goals. sleep by 11. read more'],
  ['calm & kind — always :)', 'calm and kind, always'],
  ['ｃａｆé\u200b time', 'cafe time'],
  ['my constructor', 'my constructor'],
])('%j becomes %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
