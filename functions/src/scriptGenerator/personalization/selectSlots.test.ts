import type {ThemeId} from '@sotto/domain/themes';
import {expect, test} from 'vitest';

import {extractSlots} from '../../text/extractSlots';
import {selectSlots} from './selectSlots';

async function listSelected(text: string, themeId: ThemeId): Promise<string[]> {
  return selectSlots(await extractSlots(text, themeId), themeId).map(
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
