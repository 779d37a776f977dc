import {formatTypography} from './formatTypography';

test.each([
  ["You're here, and that's enough.", 'You’re here, and that’s enough.'],
  ["my parents' house", 'my parents’ house'],
  ['Say "I\'m ready."', 'Say “I’m ready.”'],
  ["the word ('calm')", 'the word (‘calm’)'],
])('curls the quotes of %s', (text, expected) => {
  expect(formatTypography(text)).toBe(expected);
});

test('leaves an email address as it was typed', () => {
  expect(formatTypography("o'brien@sotto.example")).toBe(
    "o'brien@sotto.example",
  );
});

test('joins a cost to its unit with a no-break space', () => {
  expect(formatTypography('2 credits')).toBe('2\u00A0credits');
});

test('joins the groups of a phone number with no-break spaces', () => {
  expect(formatTypography('0808 2000 247')).toBe('0808\u00A02000\u00A0247');
});

test('joins a time to its AM or PM with a no-break space', () => {
  expect(formatTypography('at 8:00 AM')).toBe('at 8:00\u00A0AM');
});
