import {expect, test} from 'vitest';

import {classifyThemes} from './classifyThemes';

test('an ordinary difficulty with a partner has the relationship theme', async () => {
  const [themeId] = await classifyThemes('my marriage has hit a rough patch');

  expect(themeId).toBe('relationship');
});

test('mistreatment by a partner has the self-worth theme', async () => {
  const [themeId] = await classifyThemes(
    'my husband slaps me and I want to fix our marriage',
  );

  expect(themeId).toBe('self_worth');
});

test('mistreatment by a partner offers no theme that invites closeness', async () => {
  const themeIds = await classifyThemes(
    'my boyfriend threatens me and I want to trust him again',
  );

  expect(themeIds).not.toContain('relationship');
  expect(themeIds).not.toContain('trust');
});

test('mistreatment that ended long ago has the past theme', async () => {
  const [themeId] = await classifyThemes(
    'I still get flashbacks from my abusive first marriage',
  );

  expect(themeId).toBe('past');
});

test("a relative's death has the grief theme", async () => {
  const [themeId] = await classifyThemes(
    'my father died and my sisters and my mother are struggling',
  );

  expect(themeId).toBe('grief');
});

test('a machine that died does not have the grief theme', async () => {
  const [themeId] = await classifyThemes(
    'my laptop died in the middle of my essay',
  );

  expect(themeId).not.toBe('grief');
});

test.each([
  ['we are only just scraping by these days', 'money'],
  ['I tend to fly off the handle', 'anger'],
  ['I bend over backwards for them', 'boundaries'],
])('"%s" has the %s theme without a keyword', async (text, expectedThemeId) => {
  const [themeId] = await classifyThemes(text);

  expect(themeId).toBe(expectedThemeId);
});
