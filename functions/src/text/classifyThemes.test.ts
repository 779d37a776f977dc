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
