import {
  createTestAudio,
  startTestPlayback,
} from '../../../dev/testing/app/createTestAudio';

test('a preview pauses the current item', async () => {
  const {previewPlayer, voicePlayer} = await startTestPlayback();

  await previewPlayer.playPreview({uri: 'file:///take.m4a'});

  expect(voicePlayer.isPlaying).toBe(false);
});

test('of two previews requested together, only the later one plays', async () => {
  const {previewPlayer, soundPlayer} = createTestAudio();

  await Promise.all([
    previewPlayer.playPreview({uri: 'file:///first.m4a'}),
    previewPlayer.playPreview({uri: 'file:///second.m4a'}),
  ]);

  expect(soundPlayer.playingSounds).toMatchObject([
    {uri: 'file:///second.m4a'},
  ]);
});

test('an item that starts stops the preview', async () => {
  const {previewPlayer, soundPlayer, playItem} = createTestAudio();
  await previewPlayer.playPreview({uri: 'file:///take.m4a'});

  await playItem({musicId: null});

  expect(soundPlayer.playingSounds).toEqual([]);
});
