import {
  REPORT_COMMENT_LIMITS,
  REPORT_REASONS,
  type ReportReason,
  type ReportTarget,
} from '@sotto/domain/reports';
import type {ReactElement} from 'react';

import {useToast} from '../../../../hooks/useToast';
import {Stack} from '../../../layout';
import {BottomSheet} from '../../../modals';
import {Button, ErrorNotice, OptionRow, TextField} from '../../../ui';
import {useReportForm} from './useReportForm';

const REASON_LABELS: Record<ReportReason, string> = {
  harmful: 'Harmful or unsafe',
  offensive: 'Offensive or upsetting',
  irrelevant: 'Wrong or off topic',
  other: 'Something else',
};

interface ReportSheetProps {
  /** Null hides the sheet. */
  target: ReportTarget | null;
  onClose: () => void;
}

export function ReportSheet({target, onClose}: ReportSheetProps): ReactElement {
  const {showToast} = useToast();
  const form = useReportForm(target, () => {
    onClose();
    showToast('Report sent');
  });
  const {submission} = form;

  const footer = (
    <>
      <ErrorNotice message={submission.errorMessage} />
      <Button
        label="Send report"
        isDisabled={form.reason === null || form.commentError !== null}
        isLoading={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
  return (
    <BottomSheet
      isVisible={target !== null}
      title={`Report this ${target?.kind === 'script' ? 'script' : 'message'}`}
      footer={footer}
      onClose={onClose}>
      <Stack gap="sm" role="radiogroup" aria-label="Reason">
        {REPORT_REASONS.map(reason => (
          <OptionRow
            key={reason}
            title={REASON_LABELS[reason]}
            isSelected={reason === form.reason}
            onPress={() => form.setReason(reason)}
          />
        ))}
      </Stack>
      <TextField
        label="Anything to add? (optional)"
        hint="Our team will see the text you’re reporting."
        value={form.comment}
        error={form.commentError}
        maxCharacters={REPORT_COMMENT_LIMITS.max}
        multiline
        minLines={2}
        onChangeText={form.setComment}
      />
    </BottomSheet>
  );
}
