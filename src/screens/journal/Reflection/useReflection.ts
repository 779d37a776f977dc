import {answerSchema} from '@sotto/domain/practice';
import type {EpochMs} from '@sotto/domain/schemas';
import {HOUR_MS, MINUTE_MS} from '@sotto/domain/time';
import {useState} from 'react';

import {usePracticeQueue} from '../../../hooks/practice/usePracticeQueue';
import {type Action, useAction} from '../../../hooks/useAction';
import {useDeviceServices} from '../../../hooks/useDeviceServices';
import {useNow} from '../../../hooks/useNow';
import {useValidation} from '../../../hooks/useValidation';
import {createId} from '../../../services/createId';
import {useAppSelector} from '../../../store/typedHooks';
import {
  type ReflectionDraft,
  type ReflectTask,
  useReflectionDraft,
} from './useReflectionDraft';

const CONFIRMATION_DURATION_MS = HOUR_MS;

interface ReflectionForm {
  draft: ReflectionDraft;
  answerError: string | null;
  save: Action;
  isSaved: boolean;
}

function useReflectTask(dayNumber: number | null): ReflectTask | null {
  const enrollment = useAppSelector(state => state.practice.enrollment);
  if (dayNumber === null || !enrollment) {
    return null;
  }
  const {enrollmentId, tasks} = enrollment;
  const {prompt} = tasks[dayNumber - 1];
  return prompt === null
    ? null
    : {programDay: {enrollmentId, dayNumber}, prompt};
}

/** A null `dayNumber` means the evening reflection. */
export function useReflection(dayNumber: number | null): ReflectionForm {
  const {clock, haptics} = useDeviceServices();
  const {addItem} = usePracticeQueue();
  const task = useReflectTask(dayNumber);
  const draft = useReflectionDraft(task);
  const validation = useValidation(answerSchema, draft.answer);
  const nowMs = useNow(MINUTE_MS);
  const [lastSave, setLastSave] = useState<{
    dayNumber: number | null;
    timeMs: EpochMs;
  } | null>(null);

  const save = useAction(async () => {
    if (!validation.validateValue()) {
      return;
    }
    const {date, prompt, answer, savedReflection} = draft;
    await addItem({
      kind: 'reflection',
      id: savedReflection?.id ?? createId(),
      date,
      prompt,
      answer,
      programDay: task?.programDay ?? null,
      // An edit must outrank the saved version even if the clock has moved back.
      editedAtMs: Math.max(
        clock.getNow(),
        (savedReflection?.editedAtMs ?? 0) + 1,
      ),
    });
    draft.clearDraft();
    haptics.playFeedback('success');
    setLastSave({dayNumber, timeMs: clock.getNow()});
  });

  return {
    draft,
    answerError: validation.message,
    save,
    // A reminder returns to this screen if it is still open, also from the evening before.
    isSaved:
      lastSave !== null &&
      lastSave.dayNumber === dayNumber &&
      nowMs - lastSave.timeMs < CONFIRMATION_DURATION_MS,
  };
}
