import type {SessionScript} from '@sotto/domain/sessions';
import {useCallback} from 'react';

import {loadScript} from '../../services/downloads/loadScript';
import {useAccountScope} from '../useAccountScope';
import {useRequest} from '../useRequest';
import type {Resource} from '../useSubscription';

interface ScriptSource {
  audioPath: string | null;
  scriptPath: string | null;
}

/** Null for an item without a script. The calling component must be keyed by the item. */
export function useScript({
  audioPath,
  scriptPath,
}: ScriptSource): Resource<SessionScript | null> {
  const scope = useAccountScope();
  return useRequest(
    useCallback(
      async () =>
        scriptPath === null ? null : loadScript(scope, audioPath, scriptPath),
      [scope, audioPath, scriptPath],
    ),
  );
}
