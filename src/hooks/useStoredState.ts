import {useEffect, useState} from 'react';
import type {z} from 'zod';

import {ignoreFailure} from '../services/errors/ignoreFailure';
import {
  readStoredValue,
  writeStoredValue,
} from '../services/storage/storedValue';
import {useDeviceServices} from './useDeviceServices';

export interface StoredDraft<Draft> {
  draft: Draft;
  isLoaded: boolean;
  setDraft(draft: Draft): void;
  clearDraft(): void;
}

/** Form state that survives a restart. `schema` must accept unfinished input. */
export function useStoredState<Draft>(
  key: string,
  schema: z.ZodType<Draft>,
  emptyDraft: Draft,
): StoredDraft<Draft> {
  const {storage} = useDeviceServices();
  const [entry, setEntry] = useState<{key: string; draft: Draft | null} | null>(
    null,
  );

  useEffect(() => {
    let isCurrent = true;
    readStoredValue(storage, key, schema).then(draft => {
      if (isCurrent) {
        // Text typed while the read was pending wins.
        setEntry(currentEntry =>
          currentEntry?.key === key ? currentEntry : {key, draft},
        );
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [storage, key, schema]);

  const isLoaded = entry?.key === key;
  return {
    draft: (isLoaded ? entry.draft : null) ?? emptyDraft,
    isLoaded,
    setDraft(draft) {
      setEntry({key, draft});
      // After a failed write the form still holds `draft`, and the next change writes all of it.
      writeStoredValue(storage, key, draft).catch(ignoreFailure);
    },
    clearDraft() {
      setEntry({key, draft: null});
      storage.removeItem(key).catch(ignoreFailure);
    },
  };
}
