import {expect, test} from 'vitest';

import {convolveSamples} from './convolution';

test('convolveSamples carries the impulse response across block boundaries', () => {
  const samples = Float32Array.of(1, 0, 0, 2, 0, 0, 0, -1, 0);

  const output = convolveSamples(samples, Float32Array.of(1, 0.5, 0.25));

  const expected = [1, 0.5, 0.25, 2, 1, 0.5, 0, -1, -0.5];
  expect([...output]).toEqual(expected.map(value => expect.closeTo(value, 5)));
});
