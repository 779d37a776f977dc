import {AppState} from 'react-native';

import type {Unsubscribe} from '../device/subscription';

/** Calls `listener` each time that the app enters `expectedState`. Locking the screen enters `background`. */
export function addAppStateListener(
  expectedState: 'active' | 'background',
  listener: () => void,
): Unsubscribe {
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === expectedState) {
      listener();
    }
  });
  return () => subscription.remove();
}
