import {createContext} from 'react';

import type {AccountScope} from '../services/AccountScope';
import {useRequiredContext} from './useRequiredContext';

export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useAccountScope(): AccountScope {
  return useRequiredContext(AccountScopeContext, 'AccountScopeContext');
}
