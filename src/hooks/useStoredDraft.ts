import type {z} from 'zod';

import {getAccountKey} from '../services/storage/accountPaths';
import {useAccountScope} from './useAccountScope';
import {type StoredDraft, useStoredState} from './useStoredState';

/** `useStoredState` under a key of the signed-in account. */
export function useStoredDraft<Draft>(
  name: string,
  schema: z.ZodType<Draft>,
  emptyDraft: Draft,
): StoredDraft<Draft> {
  const {uid} = useAccountScope();
  return useStoredState(
    getAccountKey(uid, `draft:${name}`),
    schema,
    emptyDraft,
  );
}
