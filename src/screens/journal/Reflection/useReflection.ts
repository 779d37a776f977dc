import {answerSchema} from '@sotto/domain/practice';
import {getValidationMessage} from '@sotto/domain/schemas';
import {useState} from 'react';

import {usePracticeQueue} from '../../../hooks/practice/usePracticeQueue';
import {type Action, useAction} from '../../../hooks/useAction';
import {useDeviceServices} from '../../../hooks/useDeviceServices';
import {createId} from '../../../services/createId';
import {useAppSelector} from '../../../store/typedHooks';
import {
  type ReflectionDraft,
  type ReflectTask,
  useReflectionDraft,
} from './useReflectionDraft';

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
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const validationMessage = getValidationMessage(answerSchema, draft.answer);

  const save = useAction(async () => {
    setHasSubmitted(true);
    if (validationMessage !== null) {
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
    setIsSaved(true);
  });

  return {
    draft,
    answerError: hasSubmitted ? validationMessage : null,
    save,
    isSaved,
  };
}
