import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import {useMusicTracks} from '../../../../hooks/catalog/useMusicTracks';
import {AudioServicesContext} from '../../../../hooks/playback/useAudioServices';
import {useAccountScope} from '../../../../hooks/useAccountScope';
import {connectVoiceEvents} from '../../../../services/playback/connectVoiceEvents';
import {createAudioServices} from '../../../../services/playback/createAudioServices';
import {useAppSelector} from '../../../../store/typedHooks';

export function PlaybackProvider({children}: PropsWithChildren): ReactElement {
  const scope = useAccountScope();
  const [audioServices] = useState(() => createAudioServices(scope));
  const {controller, downloads, previewPlayer} = audioServices;
  const mixSettings = useAppSelector(state => state.player.mixSettings);
  const musicTracks = useMusicTracks();

  useEffect(
    () => controller.mixer.setMusicTracks(musicTracks),
    [controller, musicTracks],
  );
  useEffect(
    () => controller.mixer.setSettings(mixSettings),
    [controller, mixSettings],
  );

  useEffect(() => {
    const disconnect = connectVoiceEvents(scope, controller);
    return () => {
      disconnect();
      controller.discardItem();
      previewPlayer.stopPreview();
      downloads.cancelDownloads();
    };
  }, [scope, controller, downloads, previewPlayer]);

  return (
    <AudioServicesContext value={audioServices}>
      {children}
    </AudioServicesContext>
  );
}
