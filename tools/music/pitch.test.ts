import {expect, test} from 'vitest';

import {getFrequencyHz, getMidiNote} from './pitch';

test.each([
  ['A4', 440],
  ['Bb2', 116.54],
  ['F#3', 185],
])('%s is %d Hz', (pitch, expectedHz) => {
  expect(getFrequencyHz(pitch)).toBeCloseTo(expectedHz);
});

test('getMidiNote names a malformed pitch', () => {
  expect(() => getMidiNote('H2')).toThrow('pitch=H2');
});
