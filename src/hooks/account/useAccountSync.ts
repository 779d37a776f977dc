import {balanceSchema} from '@sotto/domain/credits';
import {entitlementSchema} from '@sotto/domain/entitlement';
import {getStatePath, getUserPath} from '@sotto/domain/paths';
import {affirmationSchema, profileSchema} from '@sotto/domain/profile';
import {collection, orderBy, query} from 'firebase/firestore';
import {useMemo} from 'react';

import {accountSlice} from '../../store/account/accountSlice';
import {useAppSelector} from '../../store/typedHooks';
import {useAccountScope} from '../useAccountScope';
import {useDocument} from '../useDocument';
import {useQuery} from '../useQuery';
import {useStoreSync} from '../useStoreSync';

interface AccountSync {
  /** True once the store holds the account, from the server or from an earlier launch. */
  isLoaded: boolean;
  errorMessage: string | null;
  retry(): void;
}

export function useAccountSync(): AccountSync {
  const {uid, firebase} = useAccountScope();
  const affirmationsQuery = useMemo(
    () =>
      query(
        collection(firebase.firestore, getUserPath(uid, 'affirmations')),
        orderBy('order'),
      ),
    [firebase, uid],
  );

  const profile = useDocument(getUserPath(uid), profileSchema);
  const entitlement = useDocument(
    getStatePath(uid, 'entitlement'),
    entitlementSchema,
  );
  const balance = useDocument(getStatePath(uid, 'balance'), balanceSchema);
  const affirmations = useQuery(affirmationsQuery, affirmationSchema);
  useStoreSync(profile, accountSlice.actions.setProfile);
  useStoreSync(entitlement, accountSlice.actions.setEntitlement);
  useStoreSync(balance, accountSlice.actions.setBalance);
  useStoreSync(affirmations, accountSlice.actions.setAffirmations);

  const resources = [profile, entitlement, balance, affirmations];
  return {
    isLoaded: useAppSelector(accountSlice.selectors.selectIsLoaded),
    errorMessage:
      resources.find(resource => resource.errorMessage)?.errorMessage ?? null,
    retry: () => resources.forEach(resource => resource.retry()),
  };
}
