import {
  createTestAudio,
  startTestPlayback,
} from '../../../dev/testing/app/createTestAudio';
import {createTestServices} from '../../../dev/testing/app/createTestServices';
import {flushPromises} from '../../../dev/testing/app/interactions';
import {getDownloadDirectory} from './downloadPaths';
import {cacheScript} from './loadScript';

async function createDeviceWithDownload() {
  const audio = await startTestPlayback();
  audio.controller.stop();
  return audio;
}

test('a download plays with its music after a cold start with no network', async () => {
  const device = await createDeviceWithDownload();
  device.settings.network.setValue('offline');

  await createTestAudio(device).playItem();

  expect(device.voicePlayer.isPlaying).toBe(true);
  expect(device.soundPlayer.playingSounds).toHaveLength(1);
});

test('a download plays with no network call while every request hangs', async () => {
  const device = await createDeviceWithDownload();
  Object.assign(device.files, {
    downloadOutcome: 'no-response',
    requestCount: 0,
  });
  jest
    .spyOn(device.firebase.auth, 'authStateReady')
    .mockReturnValue(new Promise(() => {}));

  await createTestAudio(device).playItem();

  expect(device.voicePlayer.isPlaying).toBe(true);
  expect(device.files.requestCount).toBe(0);
});

test('a download resolves after the documents directory has moved', async () => {
  const device = await createDeviceWithDownload();
  device.settings.network.setValue('offline');
  device.files.documentsDirectory = '/updated';

  await createTestAudio(device).playItem();

  expect(device.voicePlayer.track?.uri).toMatch('file:///updated/');
});

test.each([
  ['interrupted', 'was interrupted'],
  ['corrupt', 'arrived damaged'],
  ['disk-full', 'out of space'],
] as const)(
  'the download outcome %s gives its reason and leaves no file',
  async (downloadOutcome, expectedMessage) => {
    const {files, controller, playItem} = createTestAudio();
    files.downloadOutcome = downloadOutcome;

    await playItem();

    expect(controller.state.current.errorMessage).toMatch(expectedMessage);
    expect(files.contents.size).toBe(0);
  },
);

test('a failed download succeeds on retry', async () => {
  const {files, voicePlayer, playItem} = createTestAudio();
  files.downloadOutcome = 'interrupted';
  await playItem();
  files.downloadOutcome = 'success';

  await playItem();

  expect(voicePlayer.isPlaying).toBe(true);
});

test('a partial file from an earlier launch is removed', async () => {
  const device = createTestAudio();
  await device.files.writeText(
    `${getDownloadDirectory(device.uid)}/abc.m4a.partial`,
    'data',
  );

  createTestAudio(device);
  await flushPromises();

  expect(device.files.contents.size).toBe(0);
});

test('concurrent requests for one file share one download', async () => {
  const {files, downloads} = createTestAudio();
  const audioPath = files.serveAudio('voice');

  await Promise.all([
    downloads.prefetchAudio(audioPath),
    downloads.downloadAudio(audioPath),
  ]);

  expect(files.requestCount).toBe(1);
});

test('cancelling discards the running download and the queued ones', async () => {
  const {files, downloads} = createTestAudio();
  await flushPromises();
  downloads.state.subscribe(() => downloads.cancelDownloads());

  await Promise.all(
    ['first', 'second'].map(content =>
      downloads.prefetchAudio(files.serveAudio(content)),
    ),
  );

  expect(files.requestCount).toBe(1);
  expect(files.contents.size).toBe(0);
});

test('removing a download removes its audio and its script', async () => {
  const audio = createTestAudio();
  const audioPath = audio.files.serveAudio('voice');
  await audio.downloads.downloadAudio(audioPath);
  await cacheScript(audio, audioPath, {
    script: [{line: 'Rest.'}],
    timing: null,
  });

  await audio.downloads.removeDownload(audioPath);

  expect(audio.files.contents.size).toBe(0);
});

test('a directory that cannot be listed at launch does not block playback', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.files, 'listFiles')
    .mockRejectedValueOnce(new Error('EIO'));

  await createTestAudio(services).playItem();

  expect(services.voicePlayer.isPlaying).toBe(true);
});
