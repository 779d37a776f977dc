import {NavigationContainer} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {AccountLoading} from '../components/features/app/AccountLoading';
import {BackgroundSync} from '../components/features/app/BackgroundSync';
import {useAccountSync} from '../hooks/account/useAccountSync';
import {useAppSelector} from '../store/typedHooks';
import {AccountNavigator} from './AccountNavigator';
import {navigationTheme} from './stack';

export function AccountRoot(): ReactElement {
  const {isLoaded, errorMessage, retry} = useAccountSync();
  const hasProfile = useAppSelector(state => Boolean(state.account.profile));
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  if (!isLoaded) {
    return <AccountLoading errorMessage={errorMessage} onRetry={retry} />;
  }
  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={() => setIsNavigationReady(true)}>
      <AccountNavigator hasProfile={hasProfile} />
      {hasProfile && isNavigationReady && <BackgroundSync />}
    </NavigationContainer>
  );
}
