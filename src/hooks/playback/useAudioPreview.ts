import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, useSyncExternalStore} from 'react';

import {getErrorMessage} from '../../services/errors/getErrorMessage';
import type {SoundSource} from '../../services/playback/loadSound';
import {useAudioServices} from './useAudioServices';

export type PreviewStatus = 'idle' | 'loading' | 'playing';

export interface AudioPreview {
  getStatus(source: SoundSource): PreviewStatus;
  /** Stops `source` if it is loading or playing, and plays it otherwise. */
  togglePreview(source: SoundSource): void;
  playPreview(source: SoundSource): void;
  stopPreview(): void;
  errorMessage: string | null;
}

function getLocation(source: SoundSource): string {
  return 'uri' in source ? source.uri : source.audioPath;
}

/** Call once in a screen. The preview stops when the screen loses focus. */
export function useAudioPreview(): AudioPreview {
  const {previewPlayer} = useAudioServices();
  const preview = useSyncExternalStore(
    previewPlayer.state.subscribe,
    () => previewPlayer.state.current,
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const stopPreview = useCallback(
    () => previewPlayer.stopPreview(),
    [previewPlayer],
  );
  const playPreview = useCallback(
    (source: SoundSource) => {
      setErrorMessage(null);
      previewPlayer
        .playPreview(source)
        .catch(error => setErrorMessage(getErrorMessage(error)));
    },
    [previewPlayer],
  );
  useFocusEffect(useCallback(() => stopPreview, [stopPreview]));

  function getStatus(source: SoundSource): PreviewStatus {
    if (
      !preview.source ||
      getLocation(preview.source) !== getLocation(source)
    ) {
      return 'idle';
    }
    return preview.isLoading ? 'loading' : 'playing';
  }

  return {
    getStatus,
    togglePreview: source =>
      getStatus(source) === 'idle' ? playPreview(source) : stopPreview(),
    playPreview,
    stopPreview,
    errorMessage,
  };
}
