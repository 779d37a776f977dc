import {getStatePath} from '@sotto/domain/paths';
import {voiceCloneSchema} from '@sotto/domain/voiceClone';
import type {z} from 'zod';

import {useAccountScope} from '../useAccountScope';
import {useDocument} from '../useDocument';

type CloneStatus = z.infer<typeof voiceCloneSchema>['cloneStatus'];

export function useCloneStatus(): CloneStatus | 'none' | 'loading' {
  const {uid} = useAccountScope();
  const {data} = useDocument(getStatePath(uid, 'voiceClone'), voiceCloneSchema);
  return data === undefined ? 'loading' : (data?.cloneStatus ?? 'none');
}
