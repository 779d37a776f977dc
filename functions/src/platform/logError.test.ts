import {AppError} from '@sotto/domain/errors';
import {expect, test} from 'vitest';
import {z} from 'zod';

import {describeError} from './logError';

const USER_TEXT = 'my divorce';

function describeFailure(action: () => unknown) {
  return Promise.resolve().then(action).catch(describeError);
}

test.each<[string, () => unknown]>([
  ['JSON.parse', () => JSON.parse(USER_TEXT)],
  ['a regular expression', () => new RegExp(`(${USER_TEXT}`)],
  ['zod', () => z.strictObject({}).parse({[USER_TEXT]: USER_TEXT})],
  [
    'an SMTP server',
    () =>
      Promise.reject(
        Object.assign(new Error(USER_TEXT), {rejected: [USER_TEXT]}),
      ),
  ],
  [
    'a cause',
    () => Promise.reject(new Error('Failed', {cause: new Error(USER_TEXT)})),
  ],
  [
    'a message that looks like a stack frame',
    () => Promise.reject(new Error(`Failed\n    at ${USER_TEXT}`)),
  ],
  ['a thrown string', () => Promise.reject(USER_TEXT)],
])('text quoted by %s is omitted', async (_, action) => {
  expect(await describeFailure(action)).not.toContain(USER_TEXT);
});

test('the codes of a library error are kept', () => {
  const error = Object.assign(new Error('Rejected'), {
    code: 'EENVELOPE',
    responseCode: 550,
  });

  expect(describeError(error)).toContain(
    '{"code":"EENVELOPE","responseCode":550}',
  );
});

test('the stack frames are kept', () => {
  expect(describeError(new Error('Failed'))).toContain('logError.test.ts');
});

test('a zod error names its field', async () => {
  expect(
    await describeFailure(() => z.object({title: z.string()}).parse({})),
  ).toContain('field "title" failed with invalid_type');
});

test('the message of an AppError is kept', () => {
  expect(describeError(new AppError('not-found', 'sessionId=a'))).toContain(
    'not-found: sessionId=a',
  );
});
