import type {Capsule} from '@sotto/domain/capsules';
import {useEffect, useEffectEvent, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {useAccountScope} from '../../../hooks/useAccountScope';
import {type Action, useAction} from '../../../hooks/useAction';
import {openCapsule} from '../../../services/capsules/openCapsule';
import {capsulesSlice} from '../../../store/capsules/capsulesSlice';
import {useAppDispatch} from '../../../store/typedHooks';
import {motion} from '../../../theme';

interface Opening {
  open: Action;
  /** Null until `open` succeeds. */
  body: string | null;
  /** True for an unread capsule, until its opening animation ends. */
  isEnvelopeVisible: boolean;
}

export function useOpening(capsule: Capsule): Opening {
  const scope = useAccountScope();
  const dispatch = useAppDispatch();
  const animationMs = useReducedMotion() ? 0 : motion.envelopeMs;
  const [body, setBody] = useState<string | null>(null);
  const [isEnvelopeVisible, setIsEnvelopeVisible] = useState(
    capsule.status !== 'opened',
  );

  const open = useAction(async () => {
    setBody(await openCapsule(scope, capsule.id));
    if (isEnvelopeVisible) {
      dispatch(
        capsulesSlice.actions.upsertCapsule({...capsule, status: 'opened'}),
      );
      scope.haptics.playFeedback('success');
    }
  });

  const loadOpenedBody = useEffectEvent(() => {
    if (!isEnvelopeVisible) {
      open.run();
    }
  });
  useEffect(() => loadOpenedBody(), []);

  useEffect(() => {
    if (body !== null) {
      const timer = setTimeout(() => setIsEnvelopeVisible(false), animationMs);
      return () => clearTimeout(timer);
    }
  }, [body, animationMs]);

  return {open, body, isEnvelopeVisible};
}
