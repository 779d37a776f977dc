import {Skeleton} from '../../../components/ui';
import type {ReactElement} from 'react';

import {SessionLoader} from '../../../components/features/create/SessionLoader';
import type {ScreenProps} from '../../../navigation/routes';
import {SessionOverview} from './SessionOverview';

export function SessionDetail({
  route,
}: ScreenProps<'SessionDetail'>): ReactElement {
  return (
    <SessionLoader
      sessionId={route.params.sessionId}
      title="Your session"
      skeleton={
        <>
          <Skeleton shape="ring" />
          <Skeleton shape="text" rowCount={2} />
        </>
      }>
      {loadedSession => <SessionOverview {...loadedSession} />}
    </SessionLoader>
  );
}
