import {act, fireEventAsync, screen} from '@testing-library/react-native';

import {
  createTestServices,
  type TestServices,
} from '../../../../dev/testing/app/createTestServices';
import {
  createEnrollAction,
  PracticeStack,
} from '../../../../dev/testing/app/practice';
import {renderInAccount} from '../../../../dev/testing/app/renderInAccount';
import {readQueuedItems} from '../../../services/practice/practiceQueue';
import {sessionsSlice} from '../../../store/player/sessionsSlice';

const TODAY = '2027-03-10';

let services: TestServices;

/** Today is day 4, and the first week's session is ready. */
function openDay(dayNumber: number) {
  const storeSession = sessionsSlice.actions.setRecentSessions([
    {
      id: 'week-1',
      title: 'Week 1: Arriving',
      modality: 'meditation',
      voiceId: 'wren',
      musicId: null,
      lengthMin: 5,
      status: 'ready',
      renderProgress: 1,
      audioPath: services.files.serveAudio('week 1'),
      durationSec: 300,
      creditCost: 0,
      ratingBefore: null,
      ratingAfter: null,
      createdAt: 0,
    },
  ]);
  return renderInAccount(
    <PracticeStack routeName="ProgramDay" params={{dayNumber}} />,
    {
      services,
      actions: [
        createEnrollAction(4, {sessionIds: {1: 'week-1'}}),
        storeSession,
      ],
    },
  );
}

function pressButton(name: string) {
  return fireEventAsync.press(screen.getByRole('button', {name}));
}

function endPlayback() {
  return act(async () => services.voicePlayer.events.emit('ended'));
}

beforeEach(() => {
  services = createTestServices();
  // The stack's transitions would otherwise run between the steps of a test.
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('starting the session does not complete a listen day', async () => {
  await openDay(4);

  await pressButton('Play the session');

  expect(await readQueuedItems(services)).toEqual([]);
});

test('a session heard from 23:50 to 00:10 completes the day on which it started', async () => {
  services.settings.nowMs.setValue(Date.parse('2027-03-10T23:50Z'));
  await openDay(4);
  await pressButton('Play the session');

  services.settings.nowMs.setValue(Date.parse('2027-03-11T00:10Z'));
  await endPlayback();

  expect(await readQueuedItems(services)).toMatchObject([
    {date: TODAY, programDay: {dayNumber: 4}},
  ]);
});

test('a session heard from a missed day completes that day, dated today', async () => {
  await openDay(1);
  await pressButton('Play the session');

  await endPlayback();

  expect(await readQueuedItems(services)).toMatchObject([
    {date: TODAY, programDay: {dayNumber: 1}},
  ]);
});

test('an affirm day completes after its last line', async () => {
  await openDay(3);
  await pressButton('Begin the practice');
  await pressButton('Next line');

  await pressButton('Finish');

  expect(await readQueuedItems(services)).toMatchObject([
    {date: TODAY, programDay: {dayNumber: 3}},
  ]);
});

test('a future day says when it opens and offers no task', async () => {
  await openDay(5);

  expect(screen.getByText('Opens tomorrow')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Write your answer'})).toBeNull();
});
