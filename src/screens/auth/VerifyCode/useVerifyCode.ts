import {requestCodeContract, signInCodeSchema} from '@sotto/domain/auth';
import type {EpochMs} from '@sotto/domain/schemas';
import {useState} from 'react';

import {type Action, useAction} from '../../../hooks/useAction';
import {useDeviceServices} from '../../../hooks/useDeviceServices';
import {useToast} from '../../../hooks/useToast';
import {useValidation} from '../../../hooks/useValidation';
import {signInWithCode} from '../../../services/account/signInWithCode';
import {createId} from '../../../services/createId';
import {callFunction} from '../../../services/server/callFunction';

interface CodeForm {
  code: string;
  errorMessage: string | null;
  sentAtMs: EpochMs;
  verifyCode: Action<[code: string]>;
  resendCode: Action;
  setCode(code: string): void;
  submitCode(): void;
}

export function useVerifyCode(email: string): CodeForm {
  const services = useDeviceServices();
  const {showToast} = useToast();
  const [code, setCode] = useState('');
  const [requestId] = useState(() => createId());
  const [sentAtMs, setSentAtMs] = useState(services.clock.getNow);
  const validation = useValidation(signInCodeSchema, code);

  const verifyCode = useAction((completeCode: string) =>
    signInWithCode(services, {email, code: completeCode, requestId}),
  );

  const resendCode = useAction(async () => {
    verifyCode.clearError();
    await callFunction(services, requestCodeContract, {email});
    setSentAtMs(services.clock.getNow());
    setCode('');
    showToast('New code sent');
  });

  return {
    code,
    errorMessage:
      verifyCode.errorMessage ?? resendCode.errorMessage ?? validation.message,
    sentAtMs,
    verifyCode,
    resendCode,
    setCode(digits) {
      verifyCode.clearError();
      resendCode.clearError();
      setCode(digits);
    },
    submitCode() {
      if (validation.validateValue()) {
        verifyCode.run(code);
      }
    },
  };
}
