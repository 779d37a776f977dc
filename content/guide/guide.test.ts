import {expect, test} from 'vitest';

import {
  ANSWERS,
  CATEGORIES,
  EXPECTATIONS,
  GUIDE_CLASSIFIERS,
  GUIDE_KEYWORDS,
  SITUATIONS,
} from '.';

/** The engine builds the replies to these itself. */
const UNWORDED_CATEGORIES = [
  'other',
  'vague',
  'several',
  'memory',
  'recommendation',
];

test.each(
  Object.entries({...CATEGORIES, situation: SITUATIONS, question: ANSWERS}),
)('every category of the %s classifier has wording', (name, wording) => {
  const missingIds = Object.keys(GUIDE_CLASSIFIERS[name]).filter(
    id => !(id in wording) && !UNWORDED_CATEGORIES.includes(id),
  );

  expect(missingIds).toEqual([]);
});

test.each(Object.entries(GUIDE_KEYWORDS))(
  'the keywords of the %s classifier name only its labels',
  (name, keywords) => {
    expect(Object.keys(GUIDE_CLASSIFIERS[name])).toEqual(
      expect.arrayContaining(Object.keys(keywords)),
    );
  },
);

test('every expected kind is a label of the replies classifier', () => {
  const {byPrompt, contextualKinds} = EXPECTATIONS;

  expect(Object.keys(GUIDE_CLASSIFIERS.replies)).toEqual(
    expect.arrayContaining([
      ...Object.values(byPrompt).flat(),
      ...contextualKinds,
    ]),
  );
});
