import {act, screen} from '@testing-library/react-native';

import {createTestItem} from '../../../dev/testing/app/createTestAudio';
import {createTestServices} from '../../../dev/testing/app/createTestServices';
import {changeAppState} from '../../../dev/testing/app/interactions';
import {renderInAccount} from '../../../dev/testing/app/renderInAccount';
import {useAudioServices} from '../playback/useAudioServices';
import {type Recording, useRecording} from './useRecording';

const MAX_DURATION_SEC = 20;

async function renderRecording(services = createTestServices()) {
  const delivered: {content: string | null; durationSec: number}[] = [];
  const hooks = {} as {
    recording: Recording;
    audio: ReturnType<typeof useAudioServices>;
  };

  function Probe() {
    hooks.audio = useAudioServices();
    hooks.recording = useRecording({
      maxDurationSec: MAX_DURATION_SEC,
      async onRecorded({path, durationSec}) {
        delivered.push({
          content: await services.files.readText(path),
          durationSec,
        });
      },
    });
    return null;
  }

  async function recordFor(durationSec: number, levelDb?: number) {
    await act(async () => hooks.recording.startRecording());
    await act(async () => services.recorder.emitProgress(durationSec, levelDb));
  }

  await renderInAccount(<Probe />, {services});
  return {services, hooks, delivered, recordFor};
}

test('stopRecording delivers the file and its duration', async () => {
  const {hooks, delivered, recordFor} = await renderRecording();
  await recordFor(4);

  await act(async () => hooks.recording.stopRecording());

  expect(delivered).toEqual([{content: 'recorded audio', durationSec: 4}]);
});

test('a recording stops by itself at maxDurationSec', async () => {
  const {services, delivered, recordFor} = await renderRecording();

  await recordFor(MAX_DURATION_SEC);

  expect(services.recorder.isRecording).toBe(false);
  expect(delivered).toHaveLength(1);
});

test('cancelRecording delivers nothing and leaves no file', async () => {
  const {services, hooks, delivered, recordFor} = await renderRecording();
  await recordFor(4);

  await act(async () => hooks.recording.cancelRecording());

  expect(delivered).toEqual([]);
  expect(services.files.contents.size).toBe(0);
});

test('a stop before the microphone opens ends the recording with no error', async () => {
  const {services, hooks, delivered} = await renderRecording();
  services.recorder.outcome = 'stop-failure';

  await act(async () => {
    hooks.recording.startRecording();
    hooks.recording.stopRecording();
  });

  expect(hooks.recording).toMatchObject({status: 'idle', errorMessage: null});
  expect(delivered).toEqual([]);
});

test.each([
  [-Infinity, 0],
  [-25, 0.5],
  [3, 1],
])('levelDb=%d gives level=%d', async (levelDb, expectedLevel) => {
  const {hooks, recordFor} = await renderRecording();

  await recordFor(1, levelDb);

  expect(hooks.recording.level).toBe(expectedLevel);
});

test('a denied microphone is never opened', async () => {
  const services = createTestServices();
  services.settings.permissions.microphone.setValue('denied');
  const {hooks, recordFor} = await renderRecording(services);

  await recordFor(1);

  expect(services.recorder.isRecording).toBe(false);
  expect(hooks.recording.errorMessage).toMatch('can’t use the microphone');
});

test.each(['start-failure', 'stop-failure'] as const)(
  'a %s is reported',
  async outcome => {
    const {services, hooks, recordFor} = await renderRecording();
    services.recorder.outcome = outcome;

    await recordFor(MAX_DURATION_SEC);

    expect(hooks.recording.errorMessage).toMatch('recording didn’t work');
  },
);

test('unmounting closes the microphone', async () => {
  const {services, recordFor} = await renderRecording();
  await recordFor(4);

  await screen.unmountAsync();

  expect(services.recorder.isRecording).toBe(false);
});

test('leaving the app closes the microphone', async () => {
  const {services, recordFor} = await renderRecording();
  await recordFor(4);

  await changeAppState('background');

  expect(services.recorder.isRecording).toBe(false);
});

test('a recording pauses playback', async () => {
  const {services, hooks, recordFor} = await renderRecording();
  await act(async () =>
    hooks.audio.controller.playItem(createTestItem(services)),
  );
  expect(services.voicePlayer.isPlaying).toBe(true);

  await recordFor(1);

  expect(services.voicePlayer.isPlaying).toBe(false);
});

test.each([
  ['succeeds', 'success', 'stopRecording'],
  ['fails to start', 'start-failure', 'stopRecording'],
  ['fails to stop', 'stop-failure', 'stopRecording'],
  ['is cancelled', 'success', 'cancelRecording'],
] as const)(
  'the playback category is restored when a recording %s',
  async (_, outcome, endMethod) => {
    const {services, hooks, recordFor} = await renderRecording();
    services.recorder.outcome = outcome;
    services.voicePlayer.sessionOptions = null;
    await recordFor(4);

    await act(async () => hooks.recording[endMethod]());

    expect(services.voicePlayer.sessionOptions).not.toBeNull();
  },
);
