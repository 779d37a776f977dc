import {useMemo} from 'react';

import {createSessionItem} from '../../services/playback/createSessionItem';
import {removeResumePoint} from '../../services/playback/resumePoints';
import type {SessionSummary} from '../../services/sessions/sessionSummary';
import {sessionsSlice} from '../../store/sessions/sessionsSlice';
import {useAppDispatch} from '../../store/typedHooks';
import {useAudioServices} from '../playback/useAudioServices';
import {usePrefetchItem} from '../playback/usePrefetchItem';
import {useAccountScope} from '../useAccountScope';

interface SessionStorage {
  downloadSession(session: SessionSummary): void;
  /** Stops the session if it plays, and removes its audio, script and resume point. */
  removeFromDevice(session: SessionSummary): Promise<void>;
}

export function useSessionStorage(): SessionStorage {
  const scope = useAccountScope();
  const dispatch = useAppDispatch();
  const {controller, downloads} = useAudioServices();
  const prefetchItem = usePrefetchItem();

  return useMemo(
    () => ({
      downloadSession(session) {
        const item = createSessionItem(scope.uid, session);
        if (item) {
          prefetchItem(item);
        }
      },
      async removeFromDevice({id, audioPath}) {
        if (controller.state.current.item?.id === id) {
          controller.discardItem();
        }
        dispatch(sessionsSlice.actions.unsaveSession(id));
        await removeResumePoint(scope, id);
        if (audioPath) {
          await downloads.removeDownload(audioPath);
        }
      },
    }),
    [scope, dispatch, controller, downloads, prefetchItem],
  );
}
