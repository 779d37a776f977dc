import {isProgramFinished, startProgramContract} from '@sotto/domain/practice';
import {focusSchema} from '@sotto/domain/profile';
import {getValidationMessage} from '@sotto/domain/schemas';
import {useState} from 'react';
import {z} from 'zod';

import {useProfile} from '../../../hooks/account/useProfile';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {type Action, useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useStoredDraft} from '../../../hooks/useStoredDraft';
import {useToday} from '../../../hooks/useToday';
import {ROUTES} from '../../../navigation/routes';
import {createId} from '../../../services/createId';
import {callFunction} from '../../../services/server/callFunction';
import {selectEnrollment} from '../../../store/practice/selectEnrollment';
import {useAppSelector} from '../../../store/typedHooks';

const draftSchema = z.string();

interface ProgramStartForm {
  focus: string;
  focusError: string | null;
  changeFocus(focus: string): void;
  /** Starts the program, after asking first if that would end one in progress. */
  submitForm(): void;
  isReplacePromptVisible: boolean;
  closeReplacePrompt(): void;
  start: Action<[options: {isConfirmed: boolean}]>;
}

export function useProgramStart(): ProgramStartForm {
  const scope = useAccountScope();
  const navigation = useAppNavigation();
  const today = useToday();
  const enrollment = useAppSelector(selectEnrollment);
  const {
    draft: focus,
    setDraft,
    clearDraft,
  } = useStoredDraft('programFocus', draftSchema, useProfile().focus);
  const [enrollmentId, setEnrollmentId] = useState(() => createId());
  const [focusError, setFocusError] = useState<string | null>(null);
  const [isReplacePromptVisible, setIsReplacePromptVisible] = useState(false);

  const start = useAction(async ({isConfirmed}: {isConfirmed: boolean}) => {
    setIsReplacePromptVisible(false);
    await callFunction(scope, startProgramContract, {
      enrollmentId,
      focus,
      isConfirmed,
    });
    navigation.popTo(ROUTES.TABS, {screen: ROUTES.PROGRAM});
    clearDraft();
  });

  function changeFocus(text: string): void {
    setDraft(text);
    setFocusError(null);
    // A call that timed out may have used the previous id with the previous text.
    setEnrollmentId(createId());
  }

  function submitForm(): void {
    const validationMessage = getValidationMessage(focusSchema, focus);
    if (validationMessage !== null) {
      setFocusError(validationMessage);
    } else if (
      enrollment &&
      enrollment.enrollmentId !== enrollmentId &&
      !isProgramFinished(enrollment, today)
    ) {
      setIsReplacePromptVisible(true);
    } else {
      start.run({isConfirmed: false});
    }
  }

  return {
    focus,
    focusError,
    changeFocus,
    submitForm,
    isReplacePromptVisible,
    closeReplacePrompt: () => setIsReplacePromptVisible(false),
    start,
  };
}
