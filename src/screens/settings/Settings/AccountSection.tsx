import {type ReactElement, useState} from 'react';

import {ExportDataRow} from '../../../components/features/account/ExportDataRow';
import {SignOutSheet} from '../../../components/features/account/SignOutSheet';
import {ListGroup, ListRow} from '../../../components/ui';
import {useAccountEmail} from '../../../hooks/account/useAccountEmail';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';

export function AccountSection(): ReactElement {
  const navigation = useAppNavigation();
  const email = useAccountEmail();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <>
      <ListGroup title="Account">
        {email !== null && (
          <ListRow icon="user" title="Signed in as" subtitle={email} />
        )}
        <ExportDataRow />
        <ListRow
          icon="log-out"
          title="Sign out"
          hasChevron={false}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon="trash"
          title="Delete account"
          isDestructive
          onPress={() => navigation.navigate(ROUTES.DELETE_ACCOUNT)}
        />
      </ListGroup>
      <SignOutSheet
        isVisible={isSigningOut}
        onClose={() => setIsSigningOut(false)}
      />
    </>
  );
}
