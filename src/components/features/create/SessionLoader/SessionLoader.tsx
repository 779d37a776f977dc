import {
  type DraftScript,
  draftScriptSchema,
  getScriptPath,
  getSessionPath,
  type Session,
  sessionSchema,
} from '@sotto/domain/sessions';
import type {ReactElement} from 'react';

import {useAccountScope} from '../../../../hooks/useAccountScope';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useDocument} from '../../../../hooks/useDocument';
import {Screen, ScreenHeader} from '../../../layout';
import {EmptyState} from '../../../ui';
import {PendingState} from '../../app/PendingState';

export interface LoadedSession {
  session: Session;
  draftScript: DraftScript;
}

interface SessionLoaderProps {
  sessionId: string;
  /** The header of the loading, offline, error and deleted states. */
  title: string;
  skeleton: ReactElement;
  children: (loadedSession: LoadedSession) => ReactElement;
}

/** Listens to a session and its script, and fills the screen until both have arrived. */
export function SessionLoader({
  sessionId,
  title,
  skeleton,
  children: renderContent,
}: SessionLoaderProps): ReactElement {
  const {uid} = useAccountScope();
  const navigation = useAppNavigation();
  const session = useDocument(getSessionPath(uid, sessionId), sessionSchema);
  const script = useDocument(getScriptPath(uid, sessionId), draftScriptSchema);

  function retryListeners(): void {
    session.retry();
    script.retry();
  }

  function renderState(): ReactElement {
    const errorMessage = session.errorMessage ?? script.errorMessage;
    if (session.data === null) {
      return (
        <EmptyState
          icon="trash"
          title="This session was deleted"
          message="The rest are still in My sessions."
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      );
    }
    return (
      <PendingState
        resource={{errorMessage, retry: retryListeners}}
        offlineMessage="Reconnect to open this session.">
        {skeleton}
      </PendingState>
    );
  }

  if (session.data && script.data) {
    return renderContent({session: session.data, draftScript: script.data});
  }
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      {renderState()}
    </Screen>
  );
}
