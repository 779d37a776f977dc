import type {LedgerEntry} from '@sotto/domain/credits';
import {getUserPath} from '@sotto/domain/paths';
import {sessionSchema} from '@sotto/domain/sessions';
import type {ReactElement} from 'react';

import {useAccountScope} from '../../../hooks/useAccountScope';
import {useDocument} from '../../../hooks/useDocument';
import {LedgerRow} from './LedgerRow';

const sessionTitleSchema = sessionSchema.pick({id: true, title: true});

interface SessionLedgerRowProps {
  entry: LedgerEntry;
  sessionId: string;
}

/** The ledger holds no titles, so deleting a session also removes its title from this list. */
export function SessionLedgerRow({
  entry,
  sessionId,
}: SessionLedgerRowProps): ReactElement {
  const {uid} = useAccountScope();
  const {data: session} = useDocument(
    getUserPath(uid, 'sessions', sessionId),
    sessionTitleSchema,
  );
  // A recycled row keeps the previous session until the next one arrives.
  return (
    <LedgerRow
      entry={entry}
      sessionTitle={session?.id === sessionId ? session.title : undefined}
    />
  );
}
