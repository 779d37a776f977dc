import type {ReactElement} from 'react';

import {SessionLoader} from '../../../components/features/create/SessionLoader';
import type {ScreenProps} from '../../../navigation/routes';
import {SessionOverview} from './SessionOverview';

export function SessionDetail({
  route,
}: ScreenProps<'SessionDetail'>): ReactElement {
  return (
    <SessionLoader sessionId={route.params.sessionId} title="Your session">
      {loadedSession => <SessionOverview {...loadedSession} />}
    </SessionLoader>
  );
}
