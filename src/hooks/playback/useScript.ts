import type {SessionScript} from '@sotto/domain/sessions';
import {useCallback} from 'react';

import {loadScript} from '../../services/downloads/loadScript';
import type {Observer} from '../../services/server/listeners';
import {useAccountScope} from '../useAccountScope';
import {type Resource, useSubscription} from '../useSubscription';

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
  return useSubscription(
    useCallback(
      (observer: Observer<SessionScript | null>) => {
        function readScript(): void {
          const script = scriptPath
            ? loadScript(scope, audioPath, scriptPath)
            : Promise.resolve(null);
          script.then(observer.onData, observer.onError);
        }
        readScript();
        return scope.network.onChange(readScript);
      },
      [scope, audioPath, scriptPath],
    ),
  );
}
