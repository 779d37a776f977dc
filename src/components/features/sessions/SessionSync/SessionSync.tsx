import {useAutomaticDownloads} from '../../../../hooks/sessions/useAutomaticDownloads';
import {useDeletedSessionCleanup} from '../../../../hooks/sessions/useDeletedSessionCleanup';
import {useRatingSync} from '../../../../hooks/sessions/useRatingSync';
import {useSessionPages} from '../../../../hooks/sessions/useSessionPages';
import {useStoreSync} from '../../../../hooks/useStoreSync';
import {NO_FILTER} from '../../../../services/sessions/sessionQueries';
import {sessionsSlice} from '../../../../store/player/sessionsSlice';

export function SessionSync(): null {
  useStoreSync(
    useSessionPages(NO_FILTER),
    sessionsSlice.actions.setRecentSessions,
  );
  useAutomaticDownloads();
  useDeletedSessionCleanup();
  useRatingSync();
  return null;
}
