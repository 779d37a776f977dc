import {
  createTestAudio,
  ITEM_DURATION_SEC,
  startTestPlayback,
} from '../../../dev/testing/app/createTestAudio';
import {TEST_NOW_MS} from '../../../dev/testing/app/createTestServices';

test('completion is reported with its start time while no screen is mounted', async () => {
  const {controller, voicePlayer, advanceClock} = await startTestPlayback();
  const listener = jest.fn();
  controller.onItemCompleted(listener);

  advanceClock(ITEM_DURATION_SEC * 1000);
  voicePlayer.events.emit('ended');

  expect(listener.mock.calls).toMatchObject([
    [{item: {id: 'session-1'}, startedAtMs: TEST_NOW_MS}],
  ]);
});

test('completion clears the lock-screen item', async () => {
  const {voicePlayer} = await startTestPlayback();
  expect(voicePlayer.track?.title).toBe('A steady voice');

  voicePlayer.events.emit('ended');

  expect(voicePlayer.track).toBeNull();
});

test('an item resumes at its position after a restart', async () => {
  const firstLaunch = await startTestPlayback();
  await firstLaunch.emitProgress(123);
  const {playItem, voicePlayer} = createTestAudio(firstLaunch);

  await playItem();

  expect(voicePlayer.positionSec).toBe(123);
});

test('a completed item starts again from the beginning', async () => {
  const {playItem, emitProgress, voicePlayer} = await startTestPlayback();
  await emitProgress(300);
  voicePlayer.events.emit('ended');

  await playItem();

  expect(voicePlayer).toMatchObject({isPlaying: true, positionSec: 0});
});

test('of two items requested together, the later one plays', async () => {
  const {playItem, voicePlayer} = await startTestPlayback({id: 'downloaded'});

  await Promise.all([
    playItem({id: 'remote', title: 'First'}),
    playItem({id: 'downloaded', title: 'Second'}),
  ]);

  expect(voicePlayer.track?.title).toBe('Second');
});

test('a skip back stops at the beginning', async () => {
  const {controller, emitProgress, voicePlayer} = await startTestPlayback();
  await emitProgress(5);

  voicePlayer.events.emit('remoteSkip', -15);

  expect(controller.state.current.positionSec).toBe(0);
});

test('a player error stops the music and gives a message', async () => {
  const {controller, voicePlayer, soundPlayer} = await startTestPlayback();

  voicePlayer.events.emit('failed');

  expect(soundPlayer.playingSounds).toEqual([]);
  expect(controller.state.current.errorMessage).toMatch('couldn’t be played');
});

describe('a live event', () => {
  async function joinLiveEvent() {
    const getLiveOffsetSec = jest.fn(() => 40);
    const audio = await startTestPlayback({kind: 'live', getLiveOffsetSec});
    return {...audio, getLiveOffsetSec};
  }

  test('ignores a seek', async () => {
    const {controller, voicePlayer} = await joinLiveEvent();

    controller.seekTo(10);

    expect(voicePlayer.positionSec).toBe(40);
  });

  test('resumes at the present offset', async () => {
    const {controller, voicePlayer, getLiveOffsetSec} = await joinLiveEvent();
    controller.pause();
    getLiveOffsetSec.mockReturnValue(100);

    controller.play();

    expect(voicePlayer.positionSec).toBe(100);
  });

  test.each([
    [39.8, 40.1, 40],
    [40, 41, 41],
  ])(
    'at positionSec=%d and offsetSec=%d, was last sought to %d',
    async (positionSec, offsetSec, expectedSec) => {
      const {emitProgress, voicePlayer, getLiveOffsetSec} =
        await joinLiveEvent();
      getLiveOffsetSec.mockReturnValue(offsetSec);

      await emitProgress(positionSec);

      expect(voicePlayer.positionSec).toBe(expectedSec);
    },
  );

  test('does not correct drift twice in a row', async () => {
    const {emitProgress, voicePlayer, getLiveOffsetSec} = await joinLiveEvent();
    await emitProgress(39);
    getLiveOffsetSec.mockReturnValue(41);

    await emitProgress(40);

    expect(voicePlayer.positionSec).toBe(40);
  });

  test('ends when resumed after its end', async () => {
    const {controller, getLiveOffsetSec} = await joinLiveEvent();
    controller.pause();
    getLiveOffsetSec.mockReturnValue(ITEM_DURATION_SEC + 1);

    controller.play();

    expect(controller.state.current.status).toBe('completed');
  });
});

describe('playedSec of a completion', () => {
  function endPlayback({
    controller,
    voicePlayer,
  }: ReturnType<typeof createTestAudio>) {
    const listener = jest.fn();
    controller.onItemCompleted(listener);
    voicePlayer.events.emit('ended');
    return listener.mock.lastCall[0];
  }

  test('counts a seek back against a seek forward', async () => {
    const audio = await startTestPlayback();

    audio.controller.seekTo(500);
    audio.controller.seekTo(100);

    expect(endPlayback(audio).playedSec).toBe(ITEM_DURATION_SEC - 100);
  });

  test('leaves out a seek made before a restart', async () => {
    const firstLaunch = await startTestPlayback();
    firstLaunch.controller.seekTo(500);
    firstLaunch.controller.stop();
    const secondLaunch = createTestAudio(firstLaunch);

    await secondLaunch.playItem();

    expect(endPlayback(secondLaunch).playedSec).toBe(ITEM_DURATION_SEC - 500);
  });
});
