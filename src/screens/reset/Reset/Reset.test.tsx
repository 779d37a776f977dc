import {act, fireEvent, screen} from '@testing-library/react-native';

import {flushPromises} from '../../../../dev/testing/app/createTestAudio';
import {createTestServices} from '../../../../dev/testing/app/createTestServices';
import {renderInAccount} from '../../../../dev/testing/app/renderInAccount';
import {createResetClip} from '../../../../dev/testing/catalogFixtures';
import {CatalogSync} from '../../../components/features/catalog/CatalogSync';
import {ROUTES} from '../../../navigation/routes';
import {Stack} from '../../../navigation/stack';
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
  await renderInAccount(
    <>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name={ROUTES.RESET} component={Reset} />
      </Stack.Navigator>
      <CatalogSync />
    </>,
    {
      services,
      status: 'none',
      actions: [catalogSlice.actions.setResetClips(clips)],
    },
  );
  await act(flushPromises);
  return services;
}

async function pressControl(label: string) {
  fireEvent.press(screen.getByText(label));
  await act(flushPromises);
}

test('clips are fetched ahead, so one plays offline', async () => {
  const {settings, voicePlayer} = await renderReset();
  await act(async () => settings.network.setValue('offline'));

  await pressControl('Play a reset');

  expect(voicePlayer.isPlaying).toBe(true);
});

test('a category plays one of its clips', async () => {
  const {voicePlayer} = await renderReset();

  await pressControl('Nerves');

  expect(voicePlayer.track?.title).toBe('nerves');
});

test('the same clip never plays twice running', async () => {
  const {voicePlayer} = await renderReset();
  await pressControl('Nerves');

  for (const expectedTitle of ['doubt', 'nerves', 'doubt', 'nerves']) {
    await pressControl('Another one');
    expect(voicePlayer.track?.title).toBe(expectedTitle);
  }
});

test('offline with no stored clip, the screen gives the reason', async () => {
  const services = createTestServices();
  services.settings.network.setValue('offline');
  await renderReset(services);

  await pressControl('Play a reset');

  expect(screen.getByText(/offline/)).toBeOnTheScreen();
});
