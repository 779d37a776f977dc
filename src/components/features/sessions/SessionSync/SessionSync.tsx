import {useAutomaticDownloads} from '../../../../hooks/sessions/useAutomaticDownloads';
import {useRatingSync} from '../../../../hooks/sessions/useRatingSync';
import {useSavedSessionSync} from '../../../../hooks/sessions/useSavedSessionSync';
import {useSessionPages} from '../../../../hooks/sessions/useSessionPages';
import {useStoreSync} from '../../../../hooks/useStoreSync';
import {NO_FILTER} from '../../../../services/sessions/sessionQueries';
import {sessionsSlice} from '../../../../store/sessions/sessionsSlice';

export function SessionSync(): null {
  useStoreSync(
    useSessionPages(NO_FILTER),
    sessionsSlice.actions.setRecentSessions,
  );
  useAutomaticDownloads();
  useSavedSessionSync();
  useRatingSync();
  return null;
}
