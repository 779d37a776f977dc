import {AppError} from '@sotto/domain/errors';
import {GrpcStatus} from 'firebase-admin/firestore';
import {expect, test} from 'vitest';

import {convertToHttpsError} from './convertToHttpsError';

test('an undefined detail is not sent', () => {
  const error = new AppError('content-refused', 'Refused', {
    safetyCategory: 'minor',
    lineIndex: undefined,
  });

  expect(convertToHttpsError(error).details).toStrictEqual({
    code: 'content-refused',
    details: {safetyCategory: 'minor'},
  });
});

test('an aborted transaction is reported as contention', () => {
  const error = Object.assign(new Error('Aborted'), {code: GrpcStatus.ABORTED});

  expect(convertToHttpsError(error).details).toMatchObject({
    code: 'contention',
  });
});

test("an unexpected error's message is not sent", () => {
  expect(convertToHttpsError(new Error('Secret')).message).toBe(
    'Internal error',
  );
});
