import {getPracticeDate} from '@sotto/domain/practice';
import type {EpochMs} from '@sotto/domain/schemas';
import {useEffect, useEffectEvent, useRef} from 'react';

import {getErrorMessage} from '../../services/errors/getErrorMessage';
import type {ItemCompletion} from '../../services/playback/PlaybackController';
import {findListenDayNumber} from '../../services/practice/findListenDayNumber';
import {selectEnrollment} from '../../store/practice/selectEnrollment';
import {useAppStore} from '../../store/typedHooks';
import {useMembership} from '../account/useMembership';
import {useProfile} from '../account/useProfile';
import {usePlayback} from '../playback/usePlayback';
import {useDeviceServices} from '../useDeviceServices';
import {useToast} from '../useToast';
import {usePracticeQueue} from './usePracticeQueue';

/** Allows for skipping an opening or a long silence. */
const MIN_PLAYED_FRACTION = 0.75;

/** Completes a listen day when its session has played to the end, wherever it was started. */
export function useListenCompletion(): void {
  const {clock} = useDeviceServices();
  const store = useAppStore();
  const {timezone} = useProfile();
  const {hasAccess} = useMembership();
  const {onItemCompleted} = usePlayback();
  const {addItem} = usePracticeQueue();
  const {showToast, showErrorToast} = useToast();
  // A repeating subliminal completes after each pass, and only its first pass counts.
  const handledStartRef = useRef<EpochMs>(null);

  async function completeDay({
    item,
    startedAtMs,
    playedSec,
  }: ItemCompletion): Promise<void> {
    const enrollment = selectEnrollment(store.getState());
    if (!hasAccess || !enrollment || handledStartRef.current === startedAtMs) {
      return;
    }
    const date = getPracticeDate(startedAtMs, clock.getNow(), timezone);
    const {listenChoice} = store.getState().practice;
    const dayNumber = findListenDayNumber(enrollment, {
      sessionId: item.id,
      date,
      chosenDayNumber:
        listenChoice?.date === date ? listenChoice.dayNumber : null,
    });
    if (dayNumber === null) {
      return;
    }
    if (playedSec < item.durationSec * MIN_PLAYED_FRACTION) {
      return showErrorToast(
        `You skipped ahead, so day ${dayNumber} is still open.`,
      );
    }
    handledStartRef.current = startedAtMs;
    const {enrollmentId} = enrollment;
    await addItem({kind: 'task', date, programDay: {enrollmentId, dayNumber}});
    showToast(`Day ${dayNumber} is done`);
  }

  const handleCompletion = useEffectEvent((completion: ItemCompletion) =>
    completeDay(completion).catch(error =>
      showErrorToast(getErrorMessage(error)),
    ),
  );
  useEffect(
    () => onItemCompleted(completion => handleCompletion(completion)),
    [onItemCompleted],
  );
}
