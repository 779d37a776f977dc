import {expect, test} from 'vitest';

import {createTextSchema, getValidationMessage} from './textSchema';

const schema = createTextSchema({min: 2, max: 4});

test('an emoji counts as one character', () => {
  expect(getValidationMessage(schema, '🌙🌙🌙🌙')).toBeNull();
});

test('surrounding whitespace does not count toward the minimum', () => {
  expect(getValidationMessage(schema, '  a \n')).toBe(
    'Write at least 2 characters.',
  );
});

test('text above the maximum names the limit', () => {
  expect(getValidationMessage(schema, 'abcde')).toBe(
    'Keep this to 4 characters or fewer.',
  );
});

test('half of an emoji is replaced, and a whole one is kept', () => {
  expect(schema.parse('a🌙\uD83C')).toBe('a🌙\uFFFD');
});
