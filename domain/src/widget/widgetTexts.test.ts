import fc from 'fast-check';
import {expect, test} from 'vitest';

import {
  selectVisibleTexts,
  selectWidgetTexts,
  WIDGET_ROTATION_INTERVAL_MS,
} from './widgetTexts';

const TEXTS = ['a', 'b', 'c', 'd', 'e'];

function createAffirmations(flags: boolean[]) {
  return flags.map((showInWidget, order) => ({
    id: `row-${order}`,
    text: `Line ${order}`,
    showInWidget,
    order,
  }));
}

test('only flagged affirmations are selected, in order', () => {
  const affirmations = createAffirmations([true, false, true]);

  expect(selectWidgetTexts(affirmations)).toEqual(['Line 0', 'Line 2']);
});

test('at most five affirmations are selected', () => {
  const affirmations = createAffirmations(Array(7).fill(true));

  expect(selectWidgetTexts(affirmations)).toHaveLength(5);
});

test('texts that all fit do not rotate', () => {
  expect(selectVisibleTexts(TEXTS, 5, WIDGET_ROTATION_INTERVAL_MS)).toEqual(
    TEXTS,
  );
});

test('the rotation wraps from the last text to the first', () => {
  expect(selectVisibleTexts(TEXTS, 2, 4 * WIDGET_ROTATION_INTERVAL_MS)).toEqual(
    ['e', 'a'],
  );
});

test('five consecutive intervals show all five texts', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 4e12}), startMs => {
      const shownTexts = TEXTS.flatMap((_, index) =>
        selectVisibleTexts(
          TEXTS,
          1,
          startMs + index * WIDGET_ROTATION_INTERVAL_MS,
        ),
      );

      expect(shownTexts.sort()).toEqual(TEXTS);
    }),
    {seed: 1},
  );
});
