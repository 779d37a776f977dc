import {clampProgress} from './progress';

test.each([
  [0.62, 0.62],
  [-1, 0],
  [Infinity, 1],
  [NaN, 0],
])('clampProgress(%d) is %d', (progress, expected) => {
  expect(clampProgress(progress)).toBe(expected);
});
