import type {ReactElement} from 'react';

import {useAuthUid} from '../hooks/account/useAuthUid';
import {AccountProvider} from './AccountProvider';
import {AccountRoot} from './AccountRoot';
import {SignedOutNavigator} from './SignedOutNavigator';

export function AuthGate(): ReactElement | null {
  const uid = useAuthUid();
  if (uid === undefined) {
    return null;
  }
  if (uid === null) {
    return <SignedOutNavigator />;
  }
  // The key remounts the tree, so no state passes from one account to the next.
  return (
    <AccountProvider key={uid} uid={uid}>
      <AccountRoot />
    </AccountProvider>
  );
}
