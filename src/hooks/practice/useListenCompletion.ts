import {getPracticeDate} from '@sotto/domain/practice';
import type {EpochMs} from '@sotto/domain/schemas';
import {useEffect, useRef} from 'react';

import type {ItemCompletion} from '../../services/playback/PlaybackController';
import {findHeardDay} from '../../services/practice/findHeardDay';
import {selectEnrollment} from '../../store/practice/selectEnrollment';
import {useAppStore} from '../../store/typedHooks';
import {useMembership} from '../account/useMembership';
import {useProfile} from '../account/useProfile';
import {usePlayback} from '../playback/usePlayback';
import {useDeviceServices} from '../useDeviceServices';
import {usePracticeQueue} from './usePracticeQueue';

/** Completes a listen day when its session has played to the end, wherever it was started. */
export function useListenCompletion(): void {
  const {clock} = useDeviceServices();
  const store = useAppStore();
  const {timezone} = useProfile();
  const {hasAccess} = useMembership();
  const {onItemCompleted} = usePlayback();
  const {addItem} = usePracticeQueue();
  // A repeating subliminal completes after each pass, and only its first pass counts.
  const handledStartRef = useRef<EpochMs>(null);

  useEffect(() => {
    function handleCompletion({item, startedAtMs}: ItemCompletion): void {
      const enrollment = selectEnrollment(store.getState());
      if (
        !hasAccess ||
        !enrollment ||
        handledStartRef.current === startedAtMs
      ) {
        return;
      }
      handledStartRef.current = startedAtMs;
      const date = getPracticeDate(startedAtMs, clock.getNow(), timezone);
      const {listenChoice} = store.getState().practice;
      const dayNumber = findHeardDay(enrollment, {
        sessionId: item.id,
        date,
        chosenDayNumber:
          listenChoice?.date === date ? listenChoice.dayNumber : null,
      });
      if (dayNumber !== null) {
        const {enrollmentId} = enrollment;
        addItem({kind: 'task', date, programDay: {enrollmentId, dayNumber}});
      }
    }
    return onItemCompleted(handleCompletion);
  }, [addItem, clock, hasAccess, onItemCompleted, store, timezone]);
}
