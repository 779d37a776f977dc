import {AppError, type ErrorCode} from '@sotto/domain/errors';

import {createMemoryStorage} from '../../../dev/fakes/createMemoryStorage';
import {
  enqueueItem,
  flushQueue,
  type QueuedItem,
  readQueuedItems,
} from './practiceQueue';

const REFLECTION = {
  kind: 'reflection',
  id: 'first',
  date: '2027-03-09',
  prompt: 'Which small thing went right?',
  answer: 'I asked my question.',
  programDay: null,
  editedAtMs: 1,
} satisfies QueuedItem;

const TASK: QueuedItem = {
  kind: 'task',
  date: '2027-03-10',
  programDay: {enrollmentId: 'enrollment', dayNumber: 3},
};

async function createQueue(...items: QueuedItem[]) {
  const scope = {uid: 'user', storage: createMemoryStorage()};
  const handlers = {sendItem: jest.fn(), onTaskRefused: jest.fn()};
  for (const item of items) {
    await enqueueItem(scope, item);
  }
  const failNextSend = (code: ErrorCode) =>
    handlers.sendItem.mockRejectedValueOnce(new AppError(code, code));
  return {scope, handlers, failNextSend};
}

test('two flushes send each item once, oldest first', async () => {
  const {scope, handlers} = await createQueue(TASK, REFLECTION);

  await flushQueue(scope, handlers);
  await flushQueue(scope, handlers);

  expect(handlers.sendItem.mock.calls).toEqual([[REFLECTION], [TASK]]);
});

test('a timeout keeps every item', async () => {
  const {scope, handlers, failNextSend} = await createQueue(REFLECTION, TASK);
  failNextSend('timeout');

  await flushQueue(scope, handlers);

  expect(await readQueuedItems(scope)).toEqual([REFLECTION, TASK]);
});

test('a refused reflection is kept and blocks no later item', async () => {
  const {scope, handlers, failNextSend} = await createQueue(REFLECTION, TASK);
  failNextSend('membership-required');

  await flushQueue(scope, handlers);

  expect(await readQueuedItems(scope)).toEqual([REFLECTION]);
});

test('a refused task is reported and removed', async () => {
  const {scope, handlers, failNextSend} = await createQueue(TASK);
  failNextSend('program-day-locked');

  await flushQueue(scope, handlers);

  expect(handlers.onTaskRefused).toHaveBeenCalledTimes(1);
  expect(await readQueuedItems(scope)).toEqual([]);
});

test('an edit made while the first version is in flight stays queued', async () => {
  const {scope, handlers} = await createQueue(REFLECTION);
  const edit = {...REFLECTION, answer: 'Edited.', editedAtMs: 2};
  handlers.sendItem.mockImplementationOnce(() => enqueueItem(scope, edit));

  await flushQueue(scope, handlers);

  expect(await readQueuedItems(scope)).toEqual([edit]);
});

test('another account on the device has its own queue', async () => {
  const {scope} = await createQueue(REFLECTION);

  expect(await readQueuedItems({...scope, uid: 'other'})).toEqual([]);
});
