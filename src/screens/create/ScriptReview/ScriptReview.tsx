import {Skeleton} from '../../../components/ui';
import type {ReactElement} from 'react';

import {SessionLoader} from '../../../components/features/create/SessionLoader';
import type {ScreenProps} from '../../../navigation/routes';
import {ScriptEditor} from './ScriptEditor';

export function ScriptReview({
  route,
}: ScreenProps<'ScriptReview'>): ReactElement {
  return (
    <SessionLoader
      sessionId={route.params.sessionId}
      title="Your script"
      skeleton={
        <>
          <Skeleton rowCount={1} />
          <Skeleton shape="text" />
        </>
      }>
      {loadedSession => (
        <ScriptEditor
          key={loadedSession.draftScript.generationId}
          {...loadedSession}
        />
      )}
    </SessionLoader>
  );
}
