import type {Modality} from '@sotto/domain/scripts';
import type {DraftSettings} from '@sotto/domain/sessions';
import {generateScriptContract} from '@sotto/domain/writing';
import {useEffect, useState} from 'react';

import {useMembership} from '../../../hooks/account/useMembership';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {type Action, useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIdempotencyKey} from '../../../hooks/useIdempotencyKey';
import {replaceOwnRoute} from '../../../navigation/replaceOwnRoute';
import {ROUTES} from '../../../navigation/routes';
import {callFunction} from '../../../services/server/callFunction';
import {getDraftSettings} from './getDraftSettings';
import {
  type CreateForm,
  EMPTY_INTENTION_VALUES,
  useCreateForm,
} from './useCreateForm';
import {type IntentionCheck, useIntentionCheck} from './useIntentionCheck';

export const STEPS = ['modality', 'intention', 'sound'] as const;
type Step = (typeof STEPS)[number];

export interface CreateState {
  step: Step;
  setStep(step: Step): void;
  form: CreateForm;
  check: IntentionCheck;
  /** Null until the intention has been analyzed. */
  settings: DraftSettings | null;
  generation: Action<[settings: DraftSettings]>;
}

function useGeneration(form: CreateForm): CreateState['generation'] {
  const scope = useAccountScope();
  const navigation = useAppNavigation();
  const getSessionId = useIdempotencyKey();

  return useAction(async (settings: DraftSettings) => {
    const sessionId = getSessionId(settings);
    await callFunction(scope, generateScriptContract, {
      kind: 'create',
      sessionId,
      settings,
    });
    replaceOwnRoute(navigation, ROUTES.SCRIPT_REVIEW, {sessionId});
    form.updateValues(EMPTY_INTENTION_VALUES);
  });
}

export function useCreate(initialModality?: Modality): CreateState {
  const navigation = useAppNavigation();
  const [step, setStep] = useState<Step>('modality');
  const form = useCreateForm(initialModality);
  const check = useIntentionCheck(form.values, () => setStep('sound'));
  const generation = useGeneration(form);
  // Without access the screen shows the lock in place of any step.
  const hasPreviousStep = useMembership().hasAccess && step !== 'modality';

  // The header's button and Android's both go back one step at a time.
  useEffect(() =>
    navigation.addListener('beforeRemove', event => {
      if (event.data.action.type !== 'GO_BACK' || !hasPreviousStep) {
        return;
      }
      event.preventDefault();
      if (!check.submission.isPending && !generation.isPending) {
        setStep(STEPS[STEPS.indexOf(step) - 1]);
      }
    }),
  );

  return {
    step,
    setStep,
    form,
    check,
    settings:
      check.analysis &&
      getDraftSettings(form.values, check.analysis, check.goal),
    generation,
  };
}
