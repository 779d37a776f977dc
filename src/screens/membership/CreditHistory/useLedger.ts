import {type LedgerEntry, ledgerEntrySchema} from '@sotto/domain/credits';
import {getUserPath} from '@sotto/domain/paths';
import {orderBy} from 'firebase/firestore';

import {useAccountScope} from '../../../hooks/useAccountScope';
import {useCollectionQuery} from '../../../hooks/useCollectionQuery';
import {type PagedResource, usePagedQuery} from '../../../hooks/usePagedQuery';

const NEWEST_FIRST = [orderBy('createdAt', 'desc')];

export function useLedger(): PagedResource<LedgerEntry> {
  const {uid} = useAccountScope();
  const ledgerQuery = useCollectionQuery(
    getUserPath(uid, 'ledger'),
    NEWEST_FIRST,
  );
  return usePagedQuery(ledgerQuery, ledgerEntrySchema);
}
