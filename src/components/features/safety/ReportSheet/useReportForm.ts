import {
  reportCommentSchema,
  reportContentContract,
  type ReportReason,
  type ReportTarget,
} from '@sotto/domain/reports';
import {getValidationMessage} from '@sotto/domain/schemas';
import {useState} from 'react';

import {useAccountScope} from '../../../../hooks/useAccountScope';
import {type Action, useAction} from '../../../../hooks/useAction';
import {createId} from '../../../../services/createId';
import {callFunction} from '../../../../services/server/callFunction';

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
  const [reportId, setReportId] = useState(() => createId());
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [comment, setComment] = useState('');

  const submission = useAction(async () => {
    if (target === null || reason === null) {
      return;
    }
    await callFunction(scope, reportContentContract, {
      reportId,
      target,
      reason,
      comment,
    });
    setReportId(createId());
    setReason(null);
    setComment('');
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
