import {emailSchema, requestCodeContract} from '@sotto/domain/auth';
import {hasErrorCode} from '@sotto/domain/errors';
import {z} from 'zod';

import {type Action, useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDeviceServices} from '../../../hooks/useDeviceServices';
import {useStoredState} from '../../../hooks/useStoredState';
import {useValidation} from '../../../hooks/useValidation';
import {ROUTES} from '../../../navigation/routes';
import {DEVICE_KEYS} from '../../../services/account/deviceKeys';
import {callFunction} from '../../../services/server/callFunction';

const draftSchema = z.string();

interface SignInForm {
  email: string;
  errorMessage: string | null;
  /** True when the request failed in a way that can still leave a valid code in the inbox. */
  mayHaveCode: boolean;
  requestCode: Action;
  setEmail(email: string): void;
  openCodeScreen(): void;
}

export function useSignIn(): SignInForm {
  const services = useDeviceServices();
  const navigation = useAppNavigation();
  const {draft: email, setDraft} = useStoredState(
    DEVICE_KEYS.email,
    draftSchema,
    '',
  );
  const validation = useValidation(emailSchema, email);

  function openCodeScreen(): void {
    if (validation.validateValue()) {
      navigation.navigate(ROUTES.VERIFY_CODE, {
        email: emailSchema.parse(email),
      });
    }
  }

  const requestCode = useAction(async () => {
    if (validation.validateValue()) {
      await callFunction(services, requestCodeContract, {email});
      openCodeScreen();
    }
  });

  return {
    email,
    errorMessage: validation.message ?? requestCode.errorMessage,
    mayHaveCode: hasErrorCode(requestCode.error, 'rate-limited', 'timeout'),
    requestCode,
    setEmail(text) {
      requestCode.clearError();
      setDraft(text);
    },
    openCodeScreen,
  };
}
