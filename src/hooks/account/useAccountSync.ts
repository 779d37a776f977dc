import {balanceSchema} from '@sotto/domain/credits';
import {entitlementSchema} from '@sotto/domain/entitlement';
import {getStatePath, getUserPath} from '@sotto/domain/paths';
import {affirmationSchema, profileSchema} from '@sotto/domain/profile';
import {orderBy} from 'firebase/firestore';

import {accountSlice} from '../../store/account/accountSlice';
import {useAppSelector} from '../../store/typedHooks';
import {useAccountScope} from '../useAccountScope';
import {useCollectionQuery} from '../useCollectionQuery';
import {useDocument} from '../useDocument';
import {useQuery} from '../useQuery';
import {useStoreSync} from '../useStoreSync';

const IN_DISPLAY_ORDER = [orderBy('order')];

interface AccountSync {
  /** True once the store holds the account, from the server or from an earlier launch. */
  isLoaded: boolean;
  errorMessage: string | null;
  retry(): void;
}

export function useAccountSync(): AccountSync {
  const {uid} = useAccountScope();
  const affirmationsQuery = useCollectionQuery(
    getUserPath(uid, 'affirmations'),
    IN_DISPLAY_ORDER,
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
