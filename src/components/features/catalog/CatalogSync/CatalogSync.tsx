import {
  useLiveEvents,
  useResetClips,
  useVoiceAndMusicSync,
} from '../../../../hooks/catalog/useCatalogResources';
import {useLibraryAccessCheck} from '../../../../hooks/catalog/useLibraryAccessCheck';
import {useResetPrefetch} from '../../../../hooks/catalog/useResetPrefetch';
import {useClockSync} from '../../../../hooks/live/useClockSync';
import {useLivePresence} from '../../../../hooks/live/useLivePresence';

export function CatalogSync(): null {
  const resetClips = useResetClips();
  const liveEvents = useLiveEvents();
  useVoiceAndMusicSync();
  useResetPrefetch(resetClips.data);
  useClockSync(Boolean(liveEvents.data?.length));
  useLivePresence();
  useLibraryAccessCheck();
  return null;
}
