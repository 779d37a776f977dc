import {MINUTE_MS, SECOND_MS} from '@sotto/domain/time';
import {act, screen} from '@testing-library/react-native';

import {createTestServices} from '../../../../dev/testing/app/createTestServices';
import {pressButton} from '../../../../dev/testing/app/interactions';
import {renderInAccount} from '../../../../dev/testing/app/renderInAccount';
import {serveFunctions} from '../../../../dev/testing/app/serveFunctions';
import {createLiveEvent} from '../../../../dev/testing/catalogFixtures';
import {catalogSlice} from '../../../store/catalog/catalogSlice';
import {Live} from './Live';

const STARTS_AT = '2027-03-10T20:00Z';
const START_MS = Date.parse(STARTS_AT);

async function renderLive(
  deviceNowMs: number,
  services = createTestServices(),
) {
  services.settings.nowMs.setValue(deviceNowMs);
  const event = createLiveEvent(STARTS_AT, {
    audioPath: services.files.serveAudio('live'),
  });
  await renderInAccount(<Live />, {
    services,
    status: 'none',
    actions: [catalogSlice.actions.setLiveEvents([event])],
  });
  return services;
}

function serveServerTime(serverNowMs: number) {
  serveFunctions({
    getServerTime: () => ({
      serverReceiveMs: serverNowMs,
      serverSendMs: serverNowMs,
    }),
  });
}

test('an upcoming session shows its countdown', async () => {
  await renderLive(START_MS - 42 * MINUTE_MS - 10 * SECOND_MS);

  expect(screen.getByRole('timer')).toHaveAccessibleName('Begins in, 42:10');
});

test('the waiting room downloads the audio without playing it', async () => {
  const {files, voicePlayer} = await renderLive(START_MS - MINUTE_MS);

  await screen.findByText(/starts by itself/);

  expect(files.requestCount).toBe(1);
  expect(voicePlayer.isPlaying).toBe(false);
});

test('the waiting room starts playback at the start time', async () => {
  const {settings, voicePlayer} = await renderLive(START_MS - MINUTE_MS);

  settings.nowMs.setValue(START_MS);
  await screen.findByText('Leave');

  expect(voicePlayer).toMatchObject({isPlaying: true, positionSec: 0});
});

test('a failed download in the waiting room can be retried', async () => {
  const services = createTestServices();
  services.files.downloadOutcome = 'interrupted';
  await renderLive(START_MS - MINUTE_MS, services);
  await screen.findByText('Try again');

  services.files.downloadOutcome = 'success';
  await pressButton('Try again');

  expect(await screen.findByText(/starts by itself/)).toBeOnTheScreen();
});

test('joining late takes the offset from server time', async () => {
  serveServerTime(START_MS + 200 * SECOND_MS);
  const {voicePlayer} = await renderLive(START_MS + 20 * SECOND_MS);

  await pressButton('Join now');
  await screen.findByText('Leave');

  expect(voicePlayer.positionSec).toBe(200);
});

test('joining without server time shows the reason and plays nothing', async () => {
  const {voicePlayer} = await renderLive(START_MS + MINUTE_MS);

  await pressButton('Join now');

  expect(await screen.findByText(/couldn’t reach Sotto/)).toBeOnTheScreen();
  expect(voicePlayer.track).toBeNull();
});

test('a join whose download was interrupted can be repeated', async () => {
  const services = createTestServices();
  services.files.downloadOutcome = 'interrupted';
  serveServerTime(START_MS + MINUTE_MS);
  await renderLive(START_MS + MINUTE_MS, services);
  await pressButton('Join now');
  await screen.findByText(/download was interrupted/);

  services.files.downloadOutcome = 'success';
  await pressButton('Join now');
  await screen.findByText('Leave');

  expect(services.voicePlayer.positionSec).toBe(60);
});

test('a joined session keeps playing when the network drops', async () => {
  serveServerTime(START_MS + MINUTE_MS);
  const {settings, voicePlayer} = await renderLive(START_MS + MINUTE_MS);
  await pressButton('Join now');
  await screen.findByText('Leave');

  await act(async () => settings.network.setValue('offline'));

  expect(voicePlayer.isPlaying).toBe(true);
});

test('joining is disabled offline', async () => {
  const {settings} = await renderLive(START_MS + MINUTE_MS);

  await act(async () => settings.network.setValue('offline'));

  expect(
    screen.getByRole('button', {name: 'Reconnect to join'}),
  ).toBeDisabled();
});

test('a finished session shows as ended and cannot be joined', async () => {
  await renderLive(START_MS + 11 * MINUTE_MS);

  expect(screen.getByRole('timer')).toHaveAccessibleName(/Ended/);
  expect(screen.queryByText('Join now')).toBeNull();
});
