import type {SafetyResult} from '@sotto/domain/safety';
import {
  draftAffirmationsContract,
  screenTextsContract,
} from '@sotto/domain/writing';
import {useState} from 'react';

import {callFunction} from '../../services/server/callFunction';
import {useAccountScope} from '../useAccountScope';

interface PendingReview {
  result: SafetyResult;
  lineText?: string;
  resolve(isAccepted: boolean): void;
}

interface SafetyReview {
  /** For a SafetyModal. */
  modalProps: {
    result: SafetyResult | null;
    lineText?: string;
    onEdit(): void;
    onContinue(): void;
  };
  /** Gives the affirmations drafted from `focus`, or null when it is not accepted. */
  reviewFocus(focus: string): Promise<string[] | null>;
  /** Gives true when `texts` are accepted. */
  reviewAffirmations(texts: string[]): Promise<boolean>;
}

/** Screens text on the server. It is accepted when it is allowed, or when the user continues past a check-in. */
export function useSafetyReview(): SafetyReview {
  const scope = useAccountScope();
  const [review, setReview] = useState<PendingReview | null>(null);

  async function reviewResult(
    result: SafetyResult,
    lineText?: string,
  ): Promise<boolean> {
    if (result.verdict === 'allow') {
      return true;
    }
    return new Promise(resolve => setReview({result, lineText, resolve}));
  }

  async function reviewFocus(focus: string): Promise<string[] | null> {
    const result = await callFunction(scope, draftAffirmationsContract, {
      focus,
    });
    return (await reviewResult(result)) ? result.affirmations : null;
  }

  async function reviewAffirmations(texts: string[]): Promise<boolean> {
    const result = await callFunction(scope, screenTextsContract, {texts});
    return reviewResult(
      result,
      result.lineIndex === null ? undefined : texts[result.lineIndex],
    );
  }

  function closeReview(isAccepted: boolean): void {
    review?.resolve(isAccepted);
    setReview(null);
  }

  return {
    modalProps: {
      result: review?.result ?? null,
      lineText: review?.lineText,
      onEdit: () => closeReview(false),
      onContinue: () => closeReview(true),
    },
    reviewFocus,
    reviewAffirmations,
  };
}
