import type {SafetyResult} from '@sotto/domain/safety';
import {getValidationMessage} from '@sotto/domain/schemas';
import {goalSchema, intentionSchema} from '@sotto/domain/sessions';
import {
  analyzeIntentionContract,
  type IntentionAnalysis,
} from '@sotto/domain/writing';
import {useState} from 'react';
import {Keyboard} from 'react-native';

import {useAccountScope} from '../../../hooks/useAccountScope';
import {type Action, useAction} from '../../../hooks/useAction';
import {useValidation} from '../../../hooks/useValidation';
import {callFunction} from '../../../services/server/callFunction';
import type {FormValues} from './useCreateForm';

interface SafetyPrompt {
  result: SafetyResult;
  fieldName: 'intention' | 'goal';
}

export interface IntentionCheck {
  /** Null until the current intention has been analyzed. */
  analysis: IntentionAnalysis | null;
  /** The "I want to…" completion, if one was asked for and given. */
  goal: string | undefined;
  intentionError: string | null;
  goalError: string | null;
  /** Analyzes the intention. Once that is shown, it screens the goal and calls `onAccepted`. */
  submission: Action;
  safetyResult: SafetyResult | null;
  dismissSafetyPrompt(): void;
  confirmSafetyPrompt(): void;
}

export function useIntentionCheck(
  values: FormValues,
  onAccepted: () => void,
): IntentionCheck {
  const scope = useAccountScope();
  const [analyzed, setAnalyzed] = useState<{
    intention: string;
    analysis: IntentionAnalysis;
  }>();
  const [safetyPrompt, setSafetyPrompt] = useState<SafetyPrompt | null>(null);

  const intention = values.intention.trim();
  const analysis = analyzed?.intention === intention ? analyzed.analysis : null;
  const goal = (analysis?.needsGoal && values.goal.trim()) || undefined;
  const validation = useValidation(intentionSchema, intention);
  const goalError = getValidationMessage(goalSchema.optional(), goal);

  async function analyzeField(
    fieldName: SafetyPrompt['fieldName'],
    text: string,
  ): Promise<IntentionAnalysis> {
    const result = await callFunction(scope, analyzeIntentionContract, {
      intention: text,
    });
    setSafetyPrompt(result.verdict === 'allow' ? null : {result, fieldName});
    return result;
  }

  const submission = useAction(async () => {
    if (!validation.validateValue() || goalError) {
      return;
    }
    Keyboard.dismiss();
    if (analysis === null) {
      const result = await analyzeField('intention', intention);
      if (result.verdict !== 'refuse') {
        setAnalyzed({intention, analysis: result});
      }
      return;
    }
    const goalResult =
      goal && (await analyzeField('goal', `I want to ${goal}`));
    if (!goalResult || goalResult.verdict === 'allow') {
      onAccepted();
    }
  });

  return {
    analysis,
    goal,
    intentionError: validation.message,
    goalError,
    submission,
    safetyResult: safetyPrompt?.result ?? null,
    dismissSafetyPrompt: () => setSafetyPrompt(null),
    confirmSafetyPrompt() {
      setSafetyPrompt(null);
      if (safetyPrompt?.fieldName === 'goal') {
        onAccepted();
      }
    },
  };
}
