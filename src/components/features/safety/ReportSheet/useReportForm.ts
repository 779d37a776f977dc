import {
  reportCommentSchema,
  reportContentContract,
  type ReportReason,
  type ReportTarget,
} from '@sotto/domain/reports';
import {getValidationMessage} from '@sotto/domain/schemas';
import {useState} from 'react';
import {z} from 'zod';

import {useAccountScope} from '../../../../hooks/useAccountScope';
import {type Action, useAction} from '../../../../hooks/useAction';
import {useIdempotencyKey} from '../../../../hooks/useIdempotencyKey';
import {useStoredDraft} from '../../../../hooks/useStoredDraft';
import {callFunction} from '../../../../services/server/callFunction';

const draftSchema = z.string();

interface ReportForm {
  reason: ReportReason | null;
  setReason(reason: ReportReason): void;
  comment: string;
  setComment(comment: string): void;
  commentError: string | null;
  submission: Action;
}

export function useReportForm(
  target: ReportTarget | null,
  onSent: () => void,
): ReportForm {
  const scope = useAccountScope();
  const getReportId = useIdempotencyKey();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const {
    draft: comment,
    setDraft: setComment,
    clearDraft,
  } = useStoredDraft(`report:${JSON.stringify(target)}`, draftSchema, '');

  const submission = useAction(async () => {
    if (target === null || reason === null) {
      return;
    }
    const report = {target, reason, comment};
    await callFunction(scope, reportContentContract, {
      ...report,
      reportId: getReportId(report),
    });
    setReason(null);
    clearDraft();
    onSent();
  });

  return {
    reason,
    setReason,
    comment,
    setComment,
    commentError: getValidationMessage(reportCommentSchema, comment),
    submission,
  };
}
