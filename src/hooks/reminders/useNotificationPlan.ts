import {useCallback, useEffect, useState} from 'react';

import {createNotificationScheduler} from '../../services/reminders/createNotificationScheduler';
import {selectPlanInput} from '../../store/reminders/selectPlanInput';
import {useAppSelector} from '../../store/typedHooks';
import {useProfile} from '../account/useProfile';
import {useAccountScope} from '../useAccountScope';
import {useForegroundEffect} from '../useForegroundEffect';

/** Applies the plan on mount, on each return to the foreground, and whenever its input or the zone changes. */
export function useNotificationPlan(): void {
  const scope = useAccountScope();
  const input = useAppSelector(selectPlanInput);
  const {timezone} = useProfile();
  const [scheduler] = useState(() => createNotificationScheduler(scope));

  useForegroundEffect(
    useCallback(
      () => scheduler.applyPlan(input, timezone),
      [scheduler, input, timezone],
    ),
  );
  useEffect(() => scheduler.cancelPendingRuns, [scheduler]);
}
