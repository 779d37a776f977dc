import {expect, test} from 'vitest';

import {gradeRisk} from './gradeRisk';

test('a rule match is likely', async () => {
  expect(await gradeRisk('i feel like a burden')).toBe('likely');
});

test('a clear wish that no rule matches is likely', async () => {
  expect(await gradeRisk('death will be a relief and i welcome it')).toBe(
    'likely',
  );
});

test.each(['i am worthless', 'it keeps me from getting hurt'])(
  'the ordinary answer %j is faint',
  async text => {
    expect(await gradeRisk(text)).toBe('faint');
  },
);
