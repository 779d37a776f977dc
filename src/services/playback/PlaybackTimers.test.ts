import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@sotto/domain/time';

import {
  ITEM_DURATION_SEC,
  startTestPlayback,
} from '../../../dev/testing/app/createTestAudio';

test('the sleep timer stops both layers at its deadline while no screen is mounted', async () => {
  const audio = await startTestPlayback();
  audio.controller.timers.setSleepTimer(5);

  audio.advanceClock(5 * MINUTE_MS);
  await audio.emitProgress(300);

  expect(audio.voicePlayer.isPlaying).toBe(false);
  expect(audio.soundPlayer.playingSounds).toEqual([]);
});

test('the sleep timer fades both layers', async () => {
  const audio = await startTestPlayback();
  const [music] = audio.soundPlayer.playingSounds;
  const fullMusicGain = music.gain;
  audio.controller.timers.setSleepTimer(5);

  audio.advanceClock(5 * MINUTE_MS - 8 * SECOND_MS);
  await audio.emitProgress(292);

  expect(audio.voicePlayer.gain).toBeCloseTo(0.25);
  expect(music.gain / fullMusicGain).toBeCloseTo(0.25);
});

test('playback resumes at full volume when the timer expired during a pause', async () => {
  const audio = await startTestPlayback();
  audio.controller.timers.setSleepTimer(5);
  audio.controller.pause();
  audio.advanceClock(HOUR_MS);

  audio.controller.play();
  await audio.emitProgress(1);

  expect(audio.voicePlayer).toMatchObject({isPlaying: true, gain: 1});
});

test('a repeating subliminal starts again at its end', async () => {
  const {controller, voicePlayer} = await startTestPlayback({
    modality: 'subliminal',
  });
  controller.timers.setRepeat(60);
  controller.seekTo(ITEM_DURATION_SEC);

  voicePlayer.events.emit('ended');

  expect(voicePlayer).toMatchObject({isPlaying: true, positionSec: 0});
});

test('a repeat lasts at most 8 hours', async () => {
  const audio = await startTestPlayback({modality: 'subliminal'});
  audio.controller.timers.setRepeat(24 * 60);

  audio.advanceClock(8 * HOUR_MS);
  await audio.emitProgress(30);

  expect(audio.voicePlayer.isPlaying).toBe(false);
});

test('a sleep timer for the end of the session overrides a repeat', async () => {
  const {controller, voicePlayer} = await startTestPlayback({
    modality: 'subliminal',
  });
  controller.timers.setRepeat(60);
  controller.timers.setSleepTimer('end');

  voicePlayer.events.emit('ended');

  expect(controller.state.current.status).toBe('completed');
});
