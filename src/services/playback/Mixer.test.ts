import {MUSIC_CROSSFADE_SEC} from '@sotto/domain/music';
import {DEFAULT_MIX_SETTINGS} from '@sotto/domain/playback';

import {
  createTestAudio,
  ITEM_DURATION_SEC,
  MUSIC_DURATION_SEC,
  startTestPlayback,
} from '../../../dev/testing/app/createTestAudio';
import {flushPromises} from '../../../dev/testing/app/interactions';
import {PROGRESS_INTERVAL_SEC} from '../../device/voicePlayer';

const MIXING_SETTINGS = {...DEFAULT_MIX_SETTINGS, shouldMixWithOthers: true};

test('the music fades to zero before the session ends', async () => {
  const {soundPlayer, emitProgress} = await startTestPlayback();
  const [music] = soundPlayer.playingSounds;
  const fullGain = music.gain;

  await emitProgress(ITEM_DURATION_SEC - 3);
  expect(music.gain).toBeCloseTo(fullGain / 4);
  await emitProgress(ITEM_DURATION_SEC - PROGRESS_INTERVAL_SEC);
  expect(music.gain).toBe(0);
});

test('music that is removed during a pause stays off on resume', async () => {
  const {controller, voicePlayer, soundPlayer} = await startTestPlayback();
  controller.pause();
  controller.mixer.selectMusic(null);

  controller.play();
  await flushPromises();

  expect(voicePlayer.isPlaying).toBe(true);
  expect(soundPlayer.playingSounds).toEqual([]);
});

test('the next copy of the music starts over the fade-out of the last', async () => {
  const {soundPlayer, emitProgress} = await startTestPlayback();
  const fadeStartSec = MUSIC_DURATION_SEC - MUSIC_CROSSFADE_SEC;
  soundPlayer.playingSounds[0].positionSec = fadeStartSec;

  await Promise.all([emitProgress(147), emitProgress(147.25)]);

  expect(soundPlayer.playingSounds.map(sound => sound.positionSec)).toEqual([
    fadeStartSec,
    0,
  ]);
});

test('music that ended between two ticks starts again', async () => {
  const {soundPlayer, emitProgress} = await startTestPlayback();
  soundPlayer.playingSounds[0].emitEnded();

  await emitProgress(151);

  expect(soundPlayer.playingSounds).toHaveLength(1);
});

test('music that finishes loading after a pause stays silent', async () => {
  const {controller, soundPlayer} = await startTestPlayback({musicId: null});

  controller.mixer.selectMusic('rain');
  controller.pause();
  await flushPromises();

  expect(soundPlayer.playingSounds).toEqual([]);
});

test('the voice continues when the music cannot be downloaded', async () => {
  const {controller, settings} = await startTestPlayback({musicId: null});
  settings.network.setValue('offline');

  controller.mixer.selectMusic('rain');
  await flushPromises();

  expect(controller.state.current).toMatchObject({
    status: 'playing',
    musicErrorMessage: expect.stringContaining('offline'),
  });
});

test('the session is mixable before a subliminal starts, so another app keeps playing', async () => {
  const {controller, voicePlayer, playItem} = createTestAudio();
  const play = jest
    .spyOn(voicePlayer, 'play')
    .mockImplementation(() => voicePlayer.sessionOptions?.isMixing);
  controller.mixer.setSettings(MIXING_SETTINGS);

  await playItem({modality: 'subliminal'});

  expect(play).toHaveReturnedWith(true);
});

test('turning on mixing during playback keeps only the voice, in a mixable session', async () => {
  const {controller, voicePlayer, soundPlayer} = await startTestPlayback({
    modality: 'subliminal',
  });

  controller.mixer.setSettings(MIXING_SETTINGS);

  expect(voicePlayer).toMatchObject({
    isPlaying: true,
    sessionOptions: {isMixing: true},
  });
  expect(soundPlayer.playingSounds).toEqual([]);
});

test('a meditation ignores the mixing setting', async () => {
  const {controller, voicePlayer} = await startTestPlayback();

  controller.mixer.setSettings(MIXING_SETTINGS);

  expect(voicePlayer.sessionOptions?.isMixing).toBe(false);
});

test('a retry sets the gain again, since the failed attempt may not have applied it', async () => {
  const {voicePlayer, playItem} = await startTestPlayback({
    modality: 'subliminal',
  });
  const expectedGain = voicePlayer.gain;
  voicePlayer.gain = 1;
  voicePlayer.events.emit('failed');

  await playItem({modality: 'subliminal'});

  expect(voicePlayer.gain).toBe(expectedGain);
});
