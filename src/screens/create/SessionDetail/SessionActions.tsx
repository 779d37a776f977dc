import type {ReactElement} from 'react';

import type {LoadedSession} from '../../../components/features/create/SessionLoader';
import {Button, Notice} from '../../../components/ui';
import {useApproval} from '../../../hooks/create/useApproval';
import {usePlaySession} from '../../../hooks/playback/usePlaySession';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {formatCreditCost} from '../../../services/create/formatSession';

function RetryButton({session, draftScript}: LoadedSession): ReactElement {
  const approval = useApproval(session, draftScript.script);
  const message = approval.blocker?.message ?? approval.errorMessage;
  return (
    <>
      {message && !approval.isPending && (
        <Notice {...(approval.blocker ?? {variant: 'error', message})} />
      )}
      <Button
        label={`Retry · ${formatCreditCost(session.creditCost)}`}
        isLoading={approval.isPending}
        isDisabled={approval.blocker !== null}
        // Any check-in was answered when this script was first approved.
        onPress={() => approval.run({isConfirmed: true})}
      />
    </>
  );
}

export function SessionActions(loadedSession: LoadedSession): ReactElement {
  const {session} = loadedSession;
  const navigation = useAppNavigation();
  const playSession = usePlaySession();
  const params = {sessionId: session.id};

  if (session.status === 'draft') {
    return (
      <Button
        label="Review the script"
        onPress={() => navigation.replace(ROUTES.SCRIPT_REVIEW, params)}
      />
    );
  }
  return (
    <>
      {session.status === 'failed' ? (
        <RetryButton {...loadedSession} />
      ) : (
        <Button
          label="Play session"
          icon="play"
          isDisabled={session.status !== 'ready'}
          onPress={() => playSession(session)}
        />
      )}
      <Button
        label="Read the script"
        variant="quiet"
        onPress={() => navigation.navigate(ROUTES.SESSION_SCRIPT, params)}
      />
    </>
  );
}
