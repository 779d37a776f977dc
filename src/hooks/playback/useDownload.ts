import {useSyncExternalStore} from 'react';

import type {Download} from '../../services/downloads/DownloadManager';
import {useAudioServices} from './useAudioServices';

export function useDownload(audioPath: string | null): Download {
  const {downloads} = useAudioServices();
  return useSyncExternalStore(downloads.state.subscribe, () =>
    downloads.getDownload(audioPath),
  );
}
