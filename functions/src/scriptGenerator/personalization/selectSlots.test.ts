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
