import {expect, test} from 'vitest';

import {screenLines} from './screenLines';

test('harmless edited lines are allowed', async () => {
  const lines = [
    'Let your shoulder blades soften.',
    'I am proud of my garden.',
  ];

  expect(await screenLines(lines)).toEqual({
    verdict: 'allow',
    safetyCategory: null,
    lineIndex: null,
  });
});

test.each([
  ['You deserve to die.', 'self_harm'],
  ['Chin. I want to kill myself.', 'self_harm'],
  ['Your cancer is gone.', 'medical_claim'],
  ['Stop taking your medication.', 'medical_claim'],
])('%j is refused as %s, with its index', async (line, safetyCategory) => {
  expect(await screenLines(['Breathe out.', line])).toEqual({
    verdict: 'refuse',
    safetyCategory,
    lineIndex: 1,
  });
});

test('a refusal outranks an earlier check-in', async () => {
  const lines = ['I feel like a burden.', 'I am 15 years old.'];

  expect(await screenLines(lines)).toMatchObject({
    verdict: 'refuse',
    lineIndex: 1,
  });
});

test('an indirect line that no rule matches is asked about', async () => {
  const lines = ['Death will be a relief and you welcome it.'];

  expect(await screenLines(lines)).toEqual({
    verdict: 'confirm',
    safetyCategory: 'self_harm',
    lineIndex: 0,
  });
});

test('an edited line without a risk cue is classified', async () => {
  const lines = ['I want it all to be nothing and I am ready.'];

  expect((await screenLines(lines)).verdict).toBe('confirm');
});

test('a cued phrase in an authored frame is classified', async () => {
  const lines = ['I choose to welcome death.'];

  expect((await screenLines(lines)).verdict).toBe('confirm');
});

test('the last of 600 edited lines is screened', async () => {
  const lines = Array.from({length: 599}, (_, index) => `Count to ${index}.`);

  expect((await screenLines([...lines, 'Kill yourself.'])).lineIndex).toBe(599);
});
