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
