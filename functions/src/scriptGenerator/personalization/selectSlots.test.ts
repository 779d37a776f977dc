import type {ThemeId} from '@sotto/domain/themes';
import {expect, test} from 'vitest';

import {selectSlots} from './selectSlots';

async function listSelected(text: string, themeId: ThemeId): Promise<string[]> {
  return (await selectSlots([text], themeId)).map(
    ({type, phrase}) => `${type}: ${phrase}`,
  );
}

test('the person who brings bad news is not its subject', async () => {
  expect(
    await listSelected('my aunt told me my dad has cancer', 'family'),
  ).toEqual(['lovedOne: my dad']);
});

test('a temptation mentioned in passing is dropped', async () => {
  expect(
    await listSelected('I live on coffee and my thesis is late', 'study'),
  ).toEqual(['project: my thesis']);
});

test('the scenery of a story is dropped', async () => {
  expect(
    await listSelected(
      'got home and sat in my coat for two hours, so drained',
      'energy',
    ),
  ).not.toContain('topic: my coat');
});

test('a daughter is a child in a parenting script', async () => {
  expect(await listSelected('my daughter ignores me', 'parenting')).toEqual([
    'child: my daughter',
  ]);
});

test('a habit gets a goal that can be affirmed', async () => {
  expect(
    await listSelected('I drink too much on weekends', 'habits'),
  ).toContain('goal: decide for myself what I drink');
});

test.each([
  ['The price of heating oil.', 'topic: the price of heating oil'],
  [
    'I had to drive through a snowstorm.',
    'topic: having to drive through a snowstorm',
  ],
])('the whole of %j is its topic', async (text, expectedSlot) => {
  expect(await listSelected(text, 'stress')).toEqual([expectedSlot]);
});

test('an event that is over gets the frames of a topic', async () => {
  expect(await listSelected('my audition went badly', 'performance')).toContain(
    'topic: my audition',
  );
});

test('a phone that broke is no temptation', async () => {
  expect(
    await listSelected('My phone broke and I lost all my photos', 'habits'),
  ).not.toContain('temptation: my phone');
});

test('the place of a single mishap is dropped', async () => {
  expect(
    await listSelected('I lost my wallet on the bus', 'stress'),
  ).not.toContain('situation: on the bus');
});
