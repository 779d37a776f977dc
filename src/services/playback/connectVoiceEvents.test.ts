import {MINUTE_MS} from '@sotto/domain/time';

import {startTestPlayback} from '../../../dev/testing/app/createTestAudio';
import {flushPromises} from '../../../dev/testing/app/interactions';

test.each(['interruptionBegan', 'paused'] as const)(
  'the event %s silences the music',
  async eventName => {
    const {voicePlayer, soundPlayer} = await startTestPlayback();

    voicePlayer.events.emit(eventName);

    expect(soundPlayer.playingSounds).toEqual([]);
  },
);

test.each([
  ['interruptionBegan', 'paused'],
  ['paused', 'interruptionBegan'],
] as const)(
  'playback resumes after an interruption reported as %s, then %s',
  async (firstEvent, secondEvent) => {
    const {controller, voicePlayer, soundPlayer, advanceClock} =
      await startTestPlayback();
    voicePlayer.events.emit(firstEvent);
    voicePlayer.events.emit(secondEvent);
    advanceClock(MINUTE_MS);

    voicePlayer.events.emit('interruptionEnded');
    await flushPromises();

    expect(controller.state.current.status).toBe('playing');
    expect(soundPlayer.playingSounds).toHaveLength(1);
  },
);

test.each([
  ['remotePause', 'interruptionBegan'],
  ['interruptionBegan', 'remotePause'],
] as const)(
  'the user’s own pause outlasts an interruption: %s, then %s',
  async (firstEvent, secondEvent) => {
    const {voicePlayer} = await startTestPlayback();
    voicePlayer.events.emit(firstEvent);
    voicePlayer.events.emit(secondEvent);

    voicePlayer.events.emit('interruptionEnded');

    expect(voicePlayer.isPlaying).toBe(false);
  },
);

test('a pause from unplugged headphones outlasts a later interruption', async () => {
  const {controller, voicePlayer, advanceClock} = await startTestPlayback();
  voicePlayer.events.emit('paused');
  advanceClock(MINUTE_MS);

  voicePlayer.events.emit('interruptionBegan');
  voicePlayer.events.emit('interruptionEnded');

  expect(controller.state.current.status).toBe('paused');
});
