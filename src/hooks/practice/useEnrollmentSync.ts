import {getStatePath} from '@sotto/domain/paths';
import {type Enrollment, enrollmentSchema} from '@sotto/domain/practice';

import {practiceSlice} from '../../store/practice/practiceSlice';
import {useAccountScope} from '../useAccountScope';
import {useDocument} from '../useDocument';
import {useStoreSync} from '../useStoreSync';
import type {Resource} from '../useSubscription';

export function useEnrollmentSync(): Resource<Enrollment | null> {
  const {uid} = useAccountScope();
  const resource = useDocument(getStatePath(uid, 'program'), enrollmentSchema);
  useStoreSync(resource, practiceSlice.actions.setEnrollment);
  return resource;
}
