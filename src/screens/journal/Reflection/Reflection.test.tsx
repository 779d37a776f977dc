import {getEveningPrompt} from '@sotto/content/eveningPrompts';
import {mergeReflections} from '@sotto/domain/practice';
import {SECOND_MS} from '@sotto/domain/time';
import {screen} from '@testing-library/react-native';

import {
  createTestServices,
  type TestServices,
} from '../../../../dev/testing/app/createTestServices';
import {createEnrollAction} from '../../../../dev/testing/app/createEnrollAction';
import {
  advanceTimers,
  enterText,
  pressButton,
} from '../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {readQueuedItems} from '../../../services/practice/practiceQueue';
import {getAccountKey} from '../../../services/storage/accountPaths';
import {Reflection} from './Reflection';

let services: TestServices;

function openAt(time: string) {
  services.settings.nowMs.setValue(Date.parse(time));
  return renderRoute('Reflection', Reflection, {services});
}

async function restartAt(time: string) {
  await screen.unmountAsync();
  await openAt(time);
}

beforeEach(() => {
  services = createTestServices();
  services.settings.network.setValue('offline');
});

test('a draft survives a restart', async () => {
  await openAt('2027-03-10T20:00Z');
  await enterText('Your answer', 'Half a thought');

  await restartAt('2027-03-10T20:05Z');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('an answer from 23:50 to 00:10 is credited to its start date', async () => {
  await openAt('2027-03-10T23:50Z');
  await enterText('Your answer', 'Late, but written.');
  await restartAt('2027-03-11T00:10Z');

  await pressButton(/^Save/);

  expect(await readQueuedItems(services)).toMatchObject([{date: '2027-03-10'}]);
});

test('a draft from days ago keeps its prompt and is credited to today', async () => {
  await openAt('2027-03-10T20:00Z');
  await enterText('Your answer', 'Half a thought');
  await restartAt('2027-03-13T20:00Z');

  await pressButton(/^Save/);

  expect(await readQueuedItems(services)).toMatchObject([
    {date: '2027-03-13', prompt: getEveningPrompt('2027-03-10')},
  ]);
});

test('a reflection saved offline counts toward the streak at once', async () => {
  await openAt('2027-03-10T20:00Z');
  await enterText('Your answer', 'I asked my question.');

  await pressButton(/^Save/);

  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
});

test('saving again on the same day edits the reflection', async () => {
  await openAt('2027-03-10T20:00Z');
  await enterText('Your answer', 'First version.');
  await pressButton(/^Save/);
  await restartAt('2027-03-10T19:00Z');

  await enterText('Your answer', 'Second version.');
  await pressButton(/^Save/);

  const versions = (await readQueuedItems(services)).filter(
    item => item.kind === 'reflection',
  );
  expect(mergeReflections(versions)).toMatchObject([
    {answer: 'Second version.'},
  ]);
});

test.each([
  ['Write something here first.', '  '],
  ['Keep this to 2,000 characters or fewer.', '🌙'.repeat(2001)],
])(
  'an invalid answer is kept, with the message "%s"',
  async (message, answer) => {
    await openAt('2027-03-10T20:00Z');
    await enterText('Your answer', answer);

    await pressButton(/^Save/);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer')).toHaveProp('value', answer);
  },
);

test('the answer to a reflect day names that day', async () => {
  await renderRoute('Reflection', Reflection, {
    params: {dayNumber: 2},
    services,
    actions: [createEnrollAction(2)],
  });
  await enterText('Your answer', 'At lunch.');

  await pressButton(/^Save/);

  expect(await readQueuedItems(services)).toMatchObject([
    {prompt: 'Where did you speak up?', programDay: {dayNumber: 2}},
  ]);
});

test('a confirmation left open overnight gives way to the next prompt', async () => {
  await openAt('2027-03-10T21:00Z');
  await enterText('Your answer', 'I asked my question.');
  await pressButton(/^Save/);

  services.settings.nowMs.setValue(Date.parse('2027-03-11T21:00Z'));
  await advanceTimers(SECOND_MS);

  expect(screen.getByText(getEveningPrompt('2027-03-11'))).toBeOnTheScreen();
});

test('an unreadable draft opens an empty form', async () => {
  await services.storage.setItem(
    getAccountKey(services.uid, 'draft:reflection:evening'),
    '{"formatV',
  );

  await openAt('2027-03-10T21:00Z');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
});

test('with a full disk, a failed save is shown and keeps the answer', async () => {
  await openAt('2027-03-10T21:00Z');
  jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await enterText('Your answer', 'I asked my question.');

  await pressButton(/^Save/);

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('I asked my question.')).toBeOnTheScreen();
});
