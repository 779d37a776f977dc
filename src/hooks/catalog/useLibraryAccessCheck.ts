import {useEffect} from 'react';

import {useMembership} from '../account/useMembership';
import {useAudioServices} from '../playback/useAudioServices';
import {usePlaybackState} from '../playback/usePlaybackState';

/** When the membership ends, a library item may finish playing, but cannot be resumed or replayed. */
export function useLibraryAccessCheck(): void {
  const {controller} = useAudioServices();
  const {hasAccess} = useMembership();
  const hasInactiveItem = usePlaybackState(
    ({item, status}) => item?.kind === 'library' && status !== 'playing',
  );
  useEffect(() => {
    if (hasInactiveItem && !hasAccess) {
      controller.stop();
    }
  }, [controller, hasAccess, hasInactiveItem]);
}
