import {PHRASES} from '@sotto/content/guide';
import {expect, test} from 'vitest';

import {
  hasVariant,
  ISSUE,
  runToLastTurn,
} from '../../../../../dev/testing/guide/conversations';

const REFUSAL = 'I really don’t want to go into that';

test('a bare "skip" leads to the next question', async () => {
  expect((await runToLastTurn(ISSUE, 'skip')).state.prompt).toBe('feeling');
});

test('a user who will not go into it is asked only what they want', async () => {
  expect((await runToLastTurn(ISSUE, REFUSAL)).state.prompt).toBe('aspiration');
});

test('a second refusal gets an offer of practical help', async () => {
  const {text} = await runToLastTurn(ISSUE, REFUSAL, 'I’m not answering that');

  expect(hasVariant(text, PHRASES.practicalQuestion)).toBe(true);
});
