import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Runs `effect` on mount, when it changes, and whenever the app returns to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  useEffect(() => {
    effect();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        effect();
      }
    });
    return () => subscription.remove();
  }, [effect]);
}
