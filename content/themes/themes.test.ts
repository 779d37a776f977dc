import {THEME_IDS} from '@sotto/domain/themes';
import {expect, test} from 'vitest';

import {CIRCUMSTANCES, THEMES} from '.';
import {scriptTextSchema, themeSchema} from './themeSchema';

test.each(THEME_IDS)(
  '%s has the required amount of speakable text',
  themeId => {
    expect(themeSchema.parse(THEMES[themeId]).id).toBe(themeId);
  },
);

test.each(Object.entries(CIRCUMSTANCES))(
  'the circumstance %s has the required amount of speakable text',
  (id, text) => {
    expect(scriptTextSchema.parse(text).id).toBe(id);
  },
);

test('every problem round has a remaining round and a choice round', () => {
  const unevenThemes = Object.values(THEMES).filter(
    ({tapping: {problem, remaining, choice}}) =>
      remaining.length !== problem.length || choice.length !== problem.length,
  );

  expect(unevenThemes.map(({id}) => id)).toEqual([]);
});
