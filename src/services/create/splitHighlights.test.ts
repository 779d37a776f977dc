import {splitHighlights} from './splitHighlights';

test.each([
  ['You speak up today.', ['speak up'], 'You [speak up] today.'],
  [
    'You speak up in meetings.',
    ['speak up', 'up in meetings'],
    'You [speak up in meetings].',
  ],
  ['Save $5 (or more).', ['$5 (or more)'], 'Save [$5 (or more)].'],
  ['Rest now.', ['absent'], 'Rest now.'],
])('%s with phrases %j is split as %s', (text, phrases, expected) => {
  const markedText = splitHighlights(text, phrases)
    .map(segment =>
      segment.isHighlighted ? `[${segment.text}]` : segment.text,
    )
    .join('');

  expect(markedText).toBe(expected);
});
