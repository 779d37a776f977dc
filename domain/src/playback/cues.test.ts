import fc from 'fast-check';
import {expect, test} from 'vitest';

import type {TapPoint} from '../scripts';
import {
  countRounds,
  findLineIndex,
  getCaptionText,
  getLineStartSec,
} from './cues';

const LINES = [2.13, 10.47, 20.81].map(startSec => ({
  startSec,
  endSec: startSec + 3,
}));

test('no line is current before the first one starts', () => {
  expect(findLineIndex({lines: LINES, cycleDurationSec: null}, 1)).toBe(-1);
});

test('a line stays current through the pause after it', () => {
  expect(findLineIndex({lines: LINES, cycleDurationSec: null}, 19)).toBe(1);
});

test('seeking to a line makes it current in any cycle of a subliminal', () => {
  const timing = {lines: LINES, cycleDurationSec: 30.37};
  fc.assert(
    fc.property(
      fc.nat(LINES.length - 1),
      fc.nat(3600),
      (lineIndex, positionSec) => {
        expect(
          findLineIndex(
            timing,
            getLineStartSec(timing, lineIndex, positionSec),
          ),
        ).toBe(lineIndex);
      },
    ),
    {seed: 1},
  );
});

test('a round is counted even when its first point was deleted', () => {
  const points: TapPoint[] = [
    'side_of_hand',
    'eyebrow',
    'chin',
    'chin',
    'under_eye',
    'top_of_head',
  ];

  expect(countRounds(points.map(tapPoint => ({line: 'Text.', tapPoint})))).toBe(
    2,
  );
});

test.each([
  ['Chin. This worry.', 'This worry.'],
  ['Chin up, I tell myself.', 'Chin up, I tell myself.'],
])('the caption of "%s" is "%s"', (line, expectedCaption) => {
  expect(getCaptionText({line, tapPoint: 'chin'})).toBe(expectedCaption);
});
