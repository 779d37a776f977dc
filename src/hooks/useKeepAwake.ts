import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {useDeviceServices} from './useDeviceServices';

/** Prevents the automatic screen lock while `isEnabled` and the calling screen is focused. */
export function useKeepAwake(isEnabled: boolean): void {
  const {display} = useDeviceServices();
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) {
        display.setKeepAwake(true);
        return () => display.setKeepAwake(false);
      }
    }, [display, isEnabled]),
  );
}
