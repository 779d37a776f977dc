import {getPracticeDate, type Enrollment} from '@sotto/domain/practice';
import {useState} from 'react';

import {useProfile} from '../../../hooks/account/useProfile';
import {usePracticeQueue} from '../../../hooks/practice/usePracticeQueue';
import {type Action, useAction} from '../../../hooks/useAction';
import {useDeviceServices} from '../../../hooks/useDeviceServices';

interface AffirmCompletion {
  isFinished: boolean;
  finish: Action;
}

export function useAffirmPractice(
  {enrollmentId, completedDays}: Enrollment,
  dayNumber: number,
): AffirmCompletion {
  const {clock, haptics} = useDeviceServices();
  const {timezone} = useProfile();
  const {addItem} = usePracticeQueue();
  const [startedAtMs] = useState(() => clock.getNow());
  const [isFinished, setIsFinished] = useState(false);

  const finish = useAction(async () => {
    if (!completedDays.includes(dayNumber)) {
      await addItem({
        kind: 'task',
        date: getPracticeDate(startedAtMs, clock.getNow(), timezone),
        programDay: {enrollmentId, dayNumber},
      });
    }
    haptics.playFeedback('success');
    setIsFinished(true);
  });

  return {isFinished, finish};
}
