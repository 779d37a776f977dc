import {
  approveProposalContract,
  declineProposalContract,
  type MessageKey,
} from '@sotto/domain/guide';
import {type ReactElement, useState} from 'react';

import {Row} from '../../../components/layout';
import {Button, ErrorNotice} from '../../../components/ui';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {ROUTES} from '../../../navigation/routes';
import {callFunction} from '../../../services/server/callFunction';
import {styles} from './styles';

type Decision = 'Decline' | 'Approve';

export function ProposalActions(messageKey: MessageKey): ReactElement {
  const scope = useAccountScope();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [lastDecision, setLastDecision] = useState<Decision | null>(null);

  const submission = useAction(async (decision: Decision) => {
    setLastDecision(decision);
    if (decision === 'Decline') {
      await callFunction(scope, declineProposalContract, messageKey);
    } else {
      const {sessionId} = await callFunction(
        scope,
        approveProposalContract,
        messageKey,
      );
      if (navigation.isFocused()) {
        navigation.navigate(ROUTES.SCRIPT_REVIEW, {sessionId});
      }
    }
  });

  function renderButton(decision: Decision): ReactElement {
    const isLoading = submission.isPending && lastDecision === decision;
    return (
      <Button
        isSmall
        label={decision}
        variant={decision === 'Approve' ? 'primary' : 'outline'}
        isLoading={isLoading}
        isDisabled={!isOnline || (submission.isPending && !isLoading)}
        style={styles.proposalButton}
        onPress={() => submission.run(decision)}
      />
    );
  }

  return (
    <>
      <ErrorNotice message={submission.errorMessage} />
      <Row gap="sm" isWrapping>
        {renderButton('Decline')}
        {renderButton('Approve')}
      </Row>
    </>
  );
}
