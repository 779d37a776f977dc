import {act, screen} from '@testing-library/react-native';

import {createSessionSummary} from '../../../../dev/testing/app/createSessionSummary';
import {
  createTestServices,
  type TestServices,
} from '../../../../dev/testing/app/createTestServices';
import {createEnrollAction} from '../../../../dev/testing/app/createEnrollAction';
import {
  changeAppState,
  pressButton,
} from '../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {PracticeSync} from '../../../components/features/practice/PracticeSync';
import {readQueuedItems} from '../../../services/practice/practiceQueue';
import {sessionsSlice} from '../../../store/sessions/sessionsSlice';
import {AffirmPractice} from '../AffirmPractice';
import {ProgramDay} from './ProgramDay';

const TODAY = '2027-03-10';

let services: TestServices;

/** Today is day 4, and the first week's session is ready. */
function openDay(dayNumber: number) {
  const storeSession = sessionsSlice.actions.setRecentSessions([
    createSessionSummary({
      id: 'week-1',
      audioPath: services.files.serveAudio('week 1'),
    }),
  ]);
  return renderRoute('ProgramDay', ProgramDay, {
    params: {dayNumber},
    screens: {AffirmPractice},
    background: <PracticeSync />,
    services,
    actions: [createEnrollAction(4, {sessionIds: {1: 'week-1'}}), storeSession],
  });
}

function endPlayback() {
  return act(async () => services.voicePlayer.events.emit('ended'));
}

beforeEach(() => {
  services = createTestServices();
});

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

test('scrubbing to the end leaves the day open and says so', async () => {
  await openDay(4);
  await pressButton('Play the session');

  await act(async () => services.voicePlayer.events.emit('remoteSeek', 299));
  await endPlayback();

  expect(await readQueuedItems(services)).toEqual([]);
  expect(screen.getByText(/day 4 is still open/)).toBeOnTheScreen();
});

test('a session paused for days is credited to the date on which it was resumed', async () => {
  services.settings.nowMs.setValue(Date.parse('2027-03-07T12:00Z'));
  await openDay(1);
  await pressButton('Play the session');
  await act(async () => services.voicePlayer.events.emit('remotePause'));

  services.settings.nowMs.setValue(Date.parse('2027-03-10T23:58Z'));
  await act(async () => services.voicePlayer.events.emit('remotePlay'));
  services.settings.nowMs.setValue(Date.parse('2027-03-11T00:03Z'));
  await endPlayback();

  expect(await readQueuedItems(services)).toMatchObject([
    {date: TODAY, programDay: {dayNumber: 4}},
  ]);
});

test('the session can be paused after the Player is collapsed', async () => {
  const {navigation} = await openDay(4);
  await pressButton('Play the session');
  await act(async () => navigation.goBack());

  await pressButton('Pause');

  expect(services.voicePlayer.isPlaying).toBe(false);
});

test('the affirm practice keeps the screen awake until it is closed', async () => {
  await openDay(3);
  await pressButton('Begin the practice');
  expect(services.display.isKeptAwake).toBe(true);

  await pressButton('Close');

  expect(services.display.isKeptAwake).toBe(false);
});

test('locking the screen pauses the affirm practice', async () => {
  await openDay(3);
  await pressButton('Begin the practice');

  await changeAppState('background');

  expect(screen.getByRole('button', {name: 'Resume'})).toBeOnTheScreen();
});
