import {EVENING_PROMPTS} from '@sotto/content/eveningPrompts';
import {LESSONS, PHASES, WEEKS} from '@sotto/content/program';
import {reflectionSchema} from '@sotto/domain/practice';
import {expect, test} from 'vitest';

import {screenLines} from '../safety/screenLines';

const PROMPTS = [
  ...EVENING_PROMPTS,
  ...LESSONS.flatMap(({prompt}) => prompt ?? []),
];

const SENTENCES = [
  ...PROMPTS,
  ...PHASES.map(({summary}) => summary),
  ...WEEKS.map(({title}) => title),
  ...LESSONS.flatMap(({title, teaching, instruction}) => [
    title,
    teaching,
    instruction,
  ]),
].flatMap(text => text.split(/(?<=[.?]) /));

test('the program and the evening prompts pass the safety screen', async () => {
  const {lineIndex} = await screenLines(SENTENCES);

  expect(SENTENCES.filter((_, index) => index === lineIndex)).toEqual([]);
});

test('the program and the evening prompts promise no outcome', () => {
  const claimPattern =
    /\b(rewir\w+|reprogram\w*|proven|heal(s|ed|ing)?|cur(e[sd]?|ing)|guarantee\w*)\b/i;

  expect(SENTENCES.filter(sentence => claimPattern.test(sentence))).toEqual([]);
});

test('every prompt can be saved with a reflection', () => {
  const promptSchema = reflectionSchema.shape.prompt;

  expect(
    PROMPTS.filter(prompt => !promptSchema.safeParse(prompt).success),
  ).toEqual([]);
});
