import {useNavigationState} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';

import {MembershipLock} from '../../../components/features/membership/MembershipLock';
import {Screen, TabHeader} from '../../../components/layout';
import {useMembership} from '../../../hooks/account/useMembership';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {MemberLibrary} from './MemberLibrary';

function LockedLibrary(): ReactElement {
  const navigation = useAppNavigation();
  const isTabSelected = useNavigationState(
    ({routes, index}) => routes[index].name === ROUTES.LIBRARY,
  );

  // The tab stays selected under the Paywall, so closing the Paywall does not reopen it.
  useEffect(() => {
    if (isTabSelected && navigation.isFocused()) {
      navigation.navigate(ROUTES.PAYWALL);
    }
  }, [isTabSelected, navigation]);

  return (
    <Screen isTab header={<TabHeader title="Library" />}>
      <MembershipLock feature="library" />
    </Screen>
  );
}

export function Library(): ReactElement {
  const {hasAccess} = useMembership();
  return hasAccess ? <MemberLibrary /> : <LockedLibrary />;
}
