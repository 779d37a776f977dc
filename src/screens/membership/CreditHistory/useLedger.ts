import {type LedgerEntry, ledgerEntrySchema} from '@sotto/domain/credits';
import {getUserPath} from '@sotto/domain/paths';
import {collection, orderBy, query} from 'firebase/firestore';
import {useMemo} from 'react';

import {useAccountScope} from '../../../hooks/useAccountScope';
import {type PagedResource, usePagedQuery} from '../../../hooks/usePagedQuery';

export function useLedger(): PagedResource<LedgerEntry> {
  const {firebase, uid} = useAccountScope();
  const ledgerQuery = useMemo(
    () =>
      query(
        collection(firebase.firestore, getUserPath(uid, 'ledger')),
        orderBy('createdAt', 'desc'),
      ),
    [firebase, uid],
  );
  return usePagedQuery(ledgerQuery, ledgerEntrySchema);
}
