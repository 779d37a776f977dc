import type {Capsule} from '@sotto/domain/capsules';
import {useState} from 'react';

import {useNotificationPermission} from '../../../hooks/reminders/useNotificationPermission';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {type Action, useAction} from '../../../hooks/useAction';
import {sealCapsule} from '../../../services/capsules/sealCapsule';
import {capsulesSlice} from '../../../store/capsules/capsulesSlice';
import {useAppDispatch} from '../../../store/typedHooks';
import type {CapsuleDraft} from './useCapsuleDraft';

interface Sealing {
  seal: Action;
  sealedCapsule: Capsule | null;
}

export function useSealing({draft, clearDraft}: CapsuleDraft): Sealing {
  const scope = useAccountScope();
  const dispatch = useAppDispatch();
  const {requestPermission} = useNotificationPermission();
  const [sealedCapsule, setSealedCapsule] = useState<Capsule | null>(null);

  const seal = useAction(async () => {
    // Requested first, so that the system dialog does not cover the sealing animation.
    await requestPermission();
    const capsule = await sealCapsule(scope, draft);
    setSealedCapsule(capsule);
    dispatch(capsulesSlice.actions.upsertCapsule(capsule));
    clearDraft();
    scope.haptics.playFeedback('success');
  });

  return {seal, sealedCapsule};
}
