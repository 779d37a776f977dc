import {listOccurrences, type LiveOccurrence} from '@sotto/domain/live';
import {useMemo} from 'react';

import {useAppSelector} from '../../store/typedHooks';
import {useProfile} from '../account/useProfile';

/** The stored schedule in the user's time zone. */
export function useLiveOccurrences(): LiveOccurrence[] {
  const events = useAppSelector(state => state.catalog.liveEvents);
  const {timezone} = useProfile();
  return useMemo(
    () => listOccurrences(events ?? [], timezone),
    [events, timezone],
  );
}
