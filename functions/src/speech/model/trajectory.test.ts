import {expect, test} from 'vitest';

import {generateTrajectory} from './trajectory';

function createDistribution(mean: number, delta = 0) {
  return Float32Array.of(mean, delta, 0, 1, 0.1, 0.1);
}

test('means that agree with their deltas are reproduced', () => {
  const means = [1, 3, 5, 7, 9];

  const trajectory = generateTrajectory(
    means.map(mean => createDistribution(mean, 2)),
    1,
  );

  expect([...trajectory]).toEqual(means.map(mean => expect.closeTo(mean)));
});

test('a step between two states is smoothed', () => {
  const trajectory = generateTrajectory(
    [0, 0, 0, 0, 1, 1, 1, 1].map(mean => createDistribution(mean)),
    1,
  );

  expect(trajectory[4] - trajectory[3]).toBeLessThan(0.3);
});

test('nothing is smoothed across a null frame', () => {
  expect([
    ...generateTrajectory(
      [createDistribution(1), null, createDistribution(5)],
      1,
    ),
  ]).toEqual([1, 0, 5]);
});
