import {useEffect} from 'react';

import {useDeviceServices} from '../../../../hooks/useDeviceServices';
import {useAppSelector} from '../../../../store/typedHooks';

const TAP_COUNT = 6;
const TAP_INTERVAL_MS = 400;

/** Taps out a pace at the start of each tapping line. `lineIndex` is null while there is nothing to tap. */
export function useTappingHaptics(lineIndex: number | null): void {
  const {haptics} = useDeviceServices();
  const isEnabled = useAppSelector(state => state.player.hasTappingHaptics);

  useEffect(() => {
    if (lineIndex === null || !isEnabled) {
      return;
    }
    const timers = Array.from({length: TAP_COUNT}, (_, tapIndex) =>
      setTimeout(() => haptics.playFeedback('tap'), tapIndex * TAP_INTERVAL_MS),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [haptics, isEnabled, lineIndex]);
}
