import {pickResetClip, type ResetCategory} from '@sotto/domain/catalog';
import moment from 'moment-timezone';

import {ROUTES} from '../../navigation/routes';
import {createResetPlayable} from '../../services/catalog/playableItems';
import {catalogSlice} from '../../store/catalog/catalogSlice';
import {useAppStore} from '../../store/typedHooks';
import {useProfile} from '../account/useProfile';
import {useAudioServices} from '../playback/useAudioServices';
import {useAppNavigation} from '../useAppNavigation';
import {useDeviceServices} from '../useDeviceServices';

/** The returned function starts a random clip and opens the Reset screen. */
export function usePlayReset(): (category?: ResetCategory) => void {
  const {clock, network} = useDeviceServices();
  const {controller, downloads} = useAudioServices();
  const {timezone} = useProfile();
  const navigation = useAppNavigation();
  const store = useAppStore();

  return category => {
    const {resetClips = [], lastResetClipId} = store.getState().catalog;
    const clip = pickResetClip(resetClips, {
      category,
      previousClipId: lastResetClipId,
      localHour: moment.tz(clock.getNow(), timezone).hour(),
      isOnline: network.isOnline(),
      isDownloaded: ({audioPath}) =>
        downloads.getDownload(audioPath).status === 'downloaded',
      random: Math.random,
    });
    if (clip) {
      store.dispatch(catalogSlice.actions.setLastResetClipId(clip.id));
      controller.playItem(createResetPlayable(clip));
    }
    navigation.navigate(ROUTES.RESET);
  };
}
