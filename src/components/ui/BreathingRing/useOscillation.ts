import {useEffect} from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import {motion} from '../../../theme';

/** Eases from 0 to 1 and back on the UI thread. Rests at 0 when inactive or under Reduce Motion. */
export function useOscillation(
  halfPeriodMs: number,
  isActive = true,
): SharedValue<number> {
  const phase = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isActive && !isMotionReduced) {
      const timing = {duration: halfPeriodMs, easing: Easing.inOut(Easing.sin)};
      phase.set(
        withRepeat(
          withSequence(withTiming(1, timing), withTiming(0, timing)),
          -1,
        ),
      );
    } else {
      phase.set(withTiming(0, {duration: motion.fadeMs}));
    }
    return () => cancelAnimation(phase);
  }, [halfPeriodMs, isActive, isMotionReduced, phase]);

  return phase;
}
