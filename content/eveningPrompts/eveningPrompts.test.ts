import {addDays} from '@sotto/domain/time';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {getEveningPrompt} from '.';

test('no prompt repeats within any 70 days', () => {
  fc.assert(
    fc.property(fc.nat(3650), startIndex => {
      const prompts = Array.from({length: 70}, (_, index) =>
        getEveningPrompt(addDays('2027-01-01', startIndex + index)),
      );

      expect(new Set(prompts).size).toBe(70);
    }),
    {seed: 8, numRuns: 30},
  );
});
