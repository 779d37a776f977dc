import {getStatePath} from '@sotto/domain/paths';
import {
  getReflectionsPath,
  type Reflection,
  reflectionSchema,
  saveReflectionContract,
  streakSchema,
} from '@sotto/domain/practice';
import {getFirestore} from 'firebase-admin/firestore';
import {beforeEach, expect, test} from 'vitest';

import {type AccountOptions, seedAccount} from '../../../dev/seed/seedAccount';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {seedCallLog} from '../../../dev/testing/server/seedCallLog';
import {readDocument, readQuery} from '../platform/documents';
import {getRateLimitPath} from '../platform/userRateLimits';

const REFLECTION: Reflection = {
  id: 'first',
  date: '2027-03-10',
  prompt: 'Which small thing went right?',
  answer: 'I asked my question.',
  programDay: null,
  editedAtMs: 100,
};

const server = await createTestServer();

async function createWriter(options?: AccountOptions) {
  const {uid} = await seedAccount(options);
  return {
    uid,
    saveReflection: (changes?: Partial<Reflection>) =>
      server.callFunction(uid, saveReflectionContract, {
        ...REFLECTION,
        ...changes,
      }),
    readReflections: () =>
      readQuery(
        getFirestore().collection(getReflectionsPath(uid)),
        reflectionSchema,
      ),
    readStreak: () => readDocument(getStatePath(uid, 'streak'), streakSchema),
  };
}

beforeEach(() => server.setClock(Date.parse('2027-03-10T20:00Z')));

test('a repeated call stores one reflection and counts one day', async () => {
  const writer = await createWriter();

  await writer.saveReflection();
  await writer.saveReflection();

  expect(await writer.readReflections()).toEqual([REFLECTION]);
  expect(await writer.readStreak()).toMatchObject({current: 1});
});

test('an edit changes the answer and never the date', async () => {
  const writer = await createWriter();
  await writer.saveReflection();

  await writer.saveReflection({
    answer: 'Edited.',
    date: '2027-03-09',
    editedAtMs: 200,
  });

  expect(await writer.readReflections()).toMatchObject([
    {answer: 'Edited.', date: '2027-03-10'},
  ]);
});

test('an older version that arrives later does not undo an edit', async () => {
  const writer = await createWriter();
  await writer.saveReflection({answer: 'Edited.', editedAtMs: 200});

  await writer.saveReflection();

  expect(await writer.readReflections()).toMatchObject([{answer: 'Edited.'}]);
});

test('a reflection that is a month late is stored and leaves the streak unchanged', async () => {
  const writer = await createWriter();

  await writer.saveReflection({date: '2027-02-10'});

  expect(await writer.readReflections()).toMatchObject([{date: '2027-02-10'}]);
  expect(await writer.readStreak()).toMatchObject({current: 0, best: 0});
});

test('an answer of 2,000 emoji is stored whole', async () => {
  const writer = await createWriter();
  const answer = '🌙'.repeat(2000);

  await writer.saveReflection({answer});

  expect(await writer.readReflections()).toMatchObject([{answer}]);
});

test.each([
  ['only white space', ' \n '],
  ['2,001 characters', 'a'.repeat(2001)],
])('an answer of %s is refused', async (_, answer) => {
  const writer = await createWriter();

  await expect(writer.saveReflection({answer})).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test('an expired member can still keep a streak by writing', async () => {
  const writer = await createWriter({status: 'expired'});

  await writer.saveReflection();

  expect(await writer.readStreak()).toMatchObject({current: 1});
});

test('limited mode is refused', async () => {
  const writer = await createWriter({status: 'none'});

  await expect(writer.saveReflection()).rejects.toMatchObject({
    code: 'membership-required',
  });
});

test('the 201st new reflection in a day is refused', async () => {
  const writer = await createWriter();
  await seedCallLog(getRateLimitPath(writer.uid, 'reflection'), 200);

  await expect(writer.saveReflection()).rejects.toMatchObject({
    code: 'rate-limited',
  });
});
