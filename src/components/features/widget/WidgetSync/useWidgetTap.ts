import {WIDGET_URL} from '@sotto/domain/widget';
import type {Auth} from 'firebase/auth';
import {useEffect} from 'react';
import {Linking} from 'react-native';

import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useDeviceServices} from '../../../../hooks/useDeviceServices';
import {ROUTES} from '../../../../navigation/routes';
import {ignoreFailure} from '../../../../services/errors/ignoreFailure';

// getInitialURL still gives the launch URL after a sign-out, and the next sign-in must not open it.
const wasUnmountedBySignOut = new WeakMap<Auth, boolean>();

export function useWidgetTap(): void {
  const navigation = useAppNavigation();
  const {auth} = useDeviceServices().firebase;

  useEffect(() => {
    function openUrl(url: string | null | undefined): void {
      if (url === WIDGET_URL) {
        navigation.navigate(ROUTES.AFFIRMATIONS);
      }
    }

    if (!wasUnmountedBySignOut.get(auth)) {
      Linking.getInitialURL().then(openUrl, ignoreFailure);
    }
    const subscription = Linking.addEventListener('url', ({url}) =>
      openUrl(url),
    );
    return () => {
      subscription.remove();
      wasUnmountedBySignOut.set(auth, auth.currentUser === null);
    };
  }, [auth, navigation]);
}
