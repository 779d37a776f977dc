import {PHRASES} from '@sotto/content/guide';
import {expect, test} from 'vitest';

import {
  hasVariant,
  runToLastTurn,
} from '../../../../../dev/testing/guide/conversations';

const REQUEST = 'teach me box breathing';

test('a technique stops when the user gets dizzy', async () => {
  const {text} = await runToLastTurn(REQUEST, 'this is making me dizzy');

  expect(hasVariant(text, PHRASES.techniqueStopped)).toBe(true);
});

test('a technique resumes after a question', async () => {
  const {techniqueStep} = await runToLastTurn(
    REQUEST,
    'does this cost any credits?',
    'next',
  );

  expect(techniqueStep?.stepNumber).toBe(2);
});

test('"another round" repeats the last technique', async () => {
  const {techniqueStep} = await runToLastTurn(
    REQUEST,
    'next',
    'next',
    'another round',
  );

  expect(techniqueStep).toMatchObject({name: 'Box breathing', stepNumber: 1});
});

test('the symptoms of a panic attack get a grounding technique', async () => {
  const {techniqueStep} = await runToLastTurn(
    'on the bus and I can’t breathe, my hands are going numb',
  );

  expect(techniqueStep?.name).toBe('Five senses');
});
