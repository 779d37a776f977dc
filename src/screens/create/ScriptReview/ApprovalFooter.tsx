import type {ComponentProps, ReactElement} from 'react';

import {Row} from '../../../components/layout';
import {AppText, Button, Notice, useAnnouncement} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {formatCreditCost} from '../../../services/create/formatSession';
import {formatCount} from '../../../services/format/formatCount';
import {getSafetyResult} from '../../../services/safety/getSafetyResult';
import {styles} from './styles';
import type {ScriptReviewState} from './useScriptReview';

interface ApprovalFooterProps {
  creditCost: number;
  review: ScriptReviewState;
}

function findBlocker({
  problem,
  edits,
  approval,
}: ScriptReviewState): ComponentProps<typeof Notice> | null {
  const lineIndex = problem?.lineIndex;
  if (problem && lineIndex !== undefined) {
    return {
      variant: 'error',
      message: problem.message,
      action: {
        label: `Go to line ${lineIndex + 1}`,
        onPress: () => edits.openLine(lineIndex),
      },
    };
  }
  return problem
    ? {variant: 'error', message: problem.message}
    : approval.blocker;
}

export function ApprovalFooter({
  creditCost,
  review,
}: ApprovalFooterProps): ReactElement {
  const {edits, approval, regeneration, voiceChange} = review;
  const {balance} = useMembership();
  const blocker = findBlocker(review);
  // A safety verdict has its own screen.
  const approvalError = getSafetyResult(approval.error)
    ? null
    : approval.errorMessage;
  const message = blocker?.message ?? approvalError;
  const costHint =
    creditCost === 0
      ? 'Your program includes this session.'
      : `You’ll have ${formatCount(balance - creditCost, 'credit')} left.`;
  const deletionMessage =
    edits.deletion && `Line ${edits.deletion.lineIndex + 1} deleted`;
  useAnnouncement(deletionMessage);

  return (
    <>
      {deletionMessage && (
        <Row style={styles.undoBar}>
          <AppText variant="labelSmall" style={styles.fill}>
            {deletionMessage}
          </AppText>
          <Button
            label="Undo"
            icon="undo-2"
            variant="quiet"
            isSmall
            isDisabled={approval.isPending}
            onPress={edits.undoDeletion}
          />
        </Row>
      )}
      {message && !approval.isPending ? (
        <Notice {...(blocker ?? {variant: 'error', message})} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {approval.isPending
            ? 'Checking your script…'
            : `Tap any line to edit. ${costHint}`}
        </AppText>
      )}
      <Button
        label={`Approve · ${formatCreditCost(creditCost)}`}
        isLoading={approval.isPending}
        isDisabled={
          blocker !== null ||
          !edits.isLoaded ||
          regeneration.isPending ||
          voiceChange.isPending
        }
        onPress={() => approval.run({isConfirmed: false})}
      />
    </>
  );
}
