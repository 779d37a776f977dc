import {getStatePath} from '@sotto/domain/paths';
import {streakSchema} from '@sotto/domain/practice';

import {useEnrollmentSync} from '../../../../hooks/practice/useEnrollmentSync';
import {useListenCompletion} from '../../../../hooks/practice/useListenCompletion';
import {useQueueSync} from '../../../../hooks/practice/useQueueSync';
import {useReflectionPages} from '../../../../hooks/practice/useReflectionPages';
import {useAccountScope} from '../../../../hooks/useAccountScope';
import {useDocument} from '../../../../hooks/useDocument';
import {useStoreSync} from '../../../../hooks/useStoreSync';
import {practiceSlice} from '../../../../store/practice/practiceSlice';

const {setRecentReflections, setStreak} = practiceSlice.actions;

export function PracticeSync(): null {
  const {uid} = useAccountScope();

  useEnrollmentSync();
  useStoreSync(
    useDocument(getStatePath(uid, 'streak'), streakSchema),
    setStreak,
  );
  useStoreSync(useReflectionPages(), setRecentReflections);
  useQueueSync();
  useListenCompletion();
  return null;
}
