import {act} from '@testing-library/react-native';

import {createTestServices} from '../../../../dev/testing/app/createTestServices';
import {pressButton} from '../../../../dev/testing/app/interactions';
import {createEntitlementAction} from '../../../../dev/testing/app/renderInAccount';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {createLibraryItem} from '../../../../dev/testing/catalogFixtures';
import {CatalogSync} from '../../../components/features/catalog/CatalogSync';
import {catalogSlice} from '../../../store/catalog/catalogSlice';
import {LibraryItem} from './LibraryItem';

async function expireDuringPlayback() {
  const services = createTestServices();
  const item = createLibraryItem({
    audioPath: services.files.serveAudio('library'),
  });
  const {store} = await renderRoute('LibraryItem', LibraryItem, {
    services,
    params: {itemId: item.id},
    background: <CatalogSync />,
    actions: [catalogSlice.actions.setLibraryItems([item])],
  });
  await pressButton('Play');
  await act(async () => store.dispatch(createEntitlementAction('expired')));
  return services.voicePlayer;
}

test('an item keeps playing when the membership ends', async () => {
  const voicePlayer = await expireDuringPlayback();

  expect(voicePlayer.isPlaying).toBe(true);
});

test('an item cannot be resumed after the membership has ended', async () => {
  const voicePlayer = await expireDuringPlayback();

  await act(async () => voicePlayer.events.emit('remotePause'));

  expect(voicePlayer.track).toBeNull();
});
