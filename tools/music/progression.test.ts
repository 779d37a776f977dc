import {expect, test} from 'vitest';

import {findOnsets} from './progression';

test('findOnsets ties a common tone across a chord change', () => {
  expect(findOnsets(['C3 G3', 'E3 G3', 'F3 A3'], 1)).toEqual([
    {pitch: 'G3', barIndex: 0},
    {pitch: 'A3', barIndex: 2},
  ]);
});
