import type {LibraryItem} from '@sotto/domain/catalog';
import {type ReactElement, useState} from 'react';

import {ConfirmSheet} from '../../../components/modals';
import {Icon, IconButton, ProgressRing} from '../../../components/ui';
import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import {useDownload} from '../../../hooks/playback/useDownload';
import {usePrefetchItem} from '../../../hooks/playback/usePrefetchItem';
import {useAction} from '../../../hooks/useAction';
import {useToast} from '../../../hooks/useToast';
import {createLibraryPlayable} from '../../../services/catalog/playableItems';
import {sizes} from '../../../theme';

interface DownloadButtonProps {
  item: LibraryItem;
  isDisabled: boolean;
}

export function DownloadButton({
  item,
  isDisabled,
}: DownloadButtonProps): ReactElement {
  const {controller, downloads} = useAudioServices();
  const {status, progress} = useDownload(item.audioPath);
  const prefetchItem = usePrefetchItem();
  const {showToast} = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const download = useAction(async () => {
    // The audio skips the background queue. The prefetch then adds its script and music.
    await downloads.downloadAudio(item.audioPath);
    await prefetchItem(createLibraryPlayable(item));
    showToast('Saved for offline listening');
  });
  const removal = useAction(async () => {
    if (controller.state.current.item?.audioPath === item.audioPath) {
      controller.stop();
    }
    await downloads.removeDownload(item.audioPath);
    setIsConfirming(false);
  });

  if (status === 'downloading' || download.isPending) {
    return (
      <ProgressRing
        accessibilityLabel="Downloading"
        progress={progress}
        size={sizes.control}
        strokeWidth={sizes.borderThick}>
        <Icon name="arrow-down" />
      </ProgressRing>
    );
  }
  return (
    <>
      {status === 'downloaded' ? (
        <IconButton
          icon="circle-check"
          size="large"
          color="accent"
          accessibilityLabel="Remove download"
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <IconButton
          icon="download"
          size="large"
          accessibilityLabel="Download"
          isDisabled={isDisabled}
          onPress={() => download.run()}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Remove this download?"
        message="It stays in the library, and you’ll need a connection to play it again."
        confirmLabel="Remove"
        isLoading={removal.isPending}
        error={removal.errorMessage}
        onConfirm={() => removal.run()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
