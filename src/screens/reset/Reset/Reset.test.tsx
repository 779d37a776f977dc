import {act, screen} from '@testing-library/react-native';

import {createTestServices} from '../../../../dev/testing/app/createTestServices';
import {
  flushPromises,
  pressButton,
  pressControl,
} from '../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {createResetClip} from '../../../../dev/testing/catalogFixtures';
import {CatalogSync} from '../../../components/features/catalog/CatalogSync';
import {MiniPlayer} from '../../../components/features/player/MiniPlayer';
import {catalogSlice} from '../../../store/catalog/catalogSlice';
import {Reset} from './Reset';

async function renderReset(services = createTestServices()) {
  const clips = (['doubt', 'nerves'] as const).map(category =>
    createResetClip({
      id: category,
      title: category,
      category,
      audioPath: services.files.serveAudio(category),
    }),
  );
  await renderRoute('Reset', Reset, {
    screens: {Tabs: () => <MiniPlayer />},
    background: <CatalogSync />,
    services,
    status: 'none',
    actions: [catalogSlice.actions.setResetClips(clips)],
  });
  await act(flushPromises);
  return services;
}

test('clips are fetched ahead, so one plays offline', async () => {
  const {settings, voicePlayer} = await renderReset();
  await act(async () => settings.network.setValue('offline'));

  await pressButton('Play a reset');

  expect(voicePlayer.isPlaying).toBe(true);
});

test('a category plays one of its clips', async () => {
  const {voicePlayer} = await renderReset();

  await pressControl('radio', 'Nerves');

  expect(voicePlayer.track?.title).toBe('nerves');
});

test('the same clip never plays twice running', async () => {
  const {voicePlayer} = await renderReset();
  await pressControl('radio', 'Nerves');

  for (const expectedTitle of ['doubt', 'nerves', 'doubt', 'nerves']) {
    await pressButton('Another one');
    expect(voicePlayer.track?.title).toBe(expectedTitle);
  }
});

test('offline with no stored clip, the screen gives the reason', async () => {
  const services = createTestServices();
  services.settings.network.setValue('offline');
  await renderReset(services);

  await pressButton('Play a reset');

  expect(screen.getByText(/offline/)).toBeOnTheScreen();
});

test('a reset whose download was interrupted plays on the next tap', async () => {
  const services = createTestServices();
  services.files.downloadOutcome = 'interrupted';
  await renderReset(services);
  await pressButton('Play a reset');
  await screen.findByText(/download was interrupted/);

  services.files.downloadOutcome = 'success';
  await pressButton('Play');

  expect(services.voicePlayer.isPlaying).toBe(true);
});

test('closing a finished reset leaves no mini-player', async () => {
  const {voicePlayer} = await renderReset();
  await pressButton('Play a reset');
  await act(async () => voicePlayer.events.emit('ended'));

  await pressButton('Close');

  expect(screen.queryByText('Finished')).toBeNull();
});
