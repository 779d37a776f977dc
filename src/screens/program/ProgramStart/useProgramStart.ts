import {isProgramFinished, startProgramContract} from '@sotto/domain/practice';
import {focusSchema} from '@sotto/domain/profile';
import {useState} from 'react';
import {z} from 'zod';

import {useProfile} from '../../../hooks/account/useProfile';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {type Action, useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIdempotencyKey} from '../../../hooks/useIdempotencyKey';
import {useStoredDraft} from '../../../hooks/useStoredDraft';
import {useToday} from '../../../hooks/useToday';
import {useValidation} from '../../../hooks/useValidation';
import {ROUTES} from '../../../navigation/routes';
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
  const getEnrollmentId = useIdempotencyKey();
  const validation = useValidation(focusSchema, focus);
  const [isReplacePromptVisible, setIsReplacePromptVisible] = useState(false);

  const start = useAction(async ({isConfirmed}: {isConfirmed: boolean}) => {
    setIsReplacePromptVisible(false);
    await callFunction(scope, startProgramContract, {
      enrollmentId: getEnrollmentId(focus),
      focus,
      isConfirmed,
    });
    if (navigation.isFocused()) {
      navigation.popTo(ROUTES.TABS, {screen: ROUTES.PROGRAM});
    }
    clearDraft();
  });

  function submitForm(): void {
    if (!validation.validateValue()) {
      return;
    }
    if (
      enrollment &&
      enrollment.enrollmentId !== getEnrollmentId(focus) &&
      !isProgramFinished(enrollment, today)
    ) {
      setIsReplacePromptVisible(true);
    } else {
      start.run({isConfirmed: false});
    }
  }

  return {
    focus,
    focusError: validation.message,
    changeFocus: setDraft,
    submitForm,
    isReplacePromptVisible,
    closeReplacePrompt: () => setIsReplacePromptVisible(false),
    start,
  };
}
