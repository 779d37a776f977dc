import {useEffect} from 'react';
import {useWindowDimensions, type ViewStyle} from 'react-native';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {motion} from '../../../theme';

const CLOSE_DISTANCE_POINTS = 80;
const CLOSE_VELOCITY_POINTS_PER_SEC = 800;
const ENTER_TIMING = {
  duration: motion.sheetMs,
  easing: Easing.out(Easing.cubic),
};
const EXIT_TIMING = {duration: motion.quickMs};

interface SheetMotion {
  backdropStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

export function useSheetMotion(
  isVisible: boolean,
  onClose: () => void,
): SheetMotion {
  const {height} = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    progress.set(
      isVisible ? withTiming(1, ENTER_TIMING) : withTiming(0, EXIT_TIMING),
    );
  }, [isVisible, progress]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({translationY}) => {
      dragOffset.set(Math.max(translationY, 0));
    })
    .onEnd(({translationY, velocityY}) => {
      dragOffset.set(withTiming(0, {duration: motion.sheetMs}));
      if (
        translationY > CLOSE_DISTANCE_POINTS ||
        velocityY > CLOSE_VELOCITY_POINTS_PER_SEC
      ) {
        scheduleOnRN(onClose);
      }
    });

  const backdropStyle = useAnimatedStyle(() => ({opacity: progress.value}));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.value) * height + dragOffset.value}],
  }));

  return {backdropStyle, panelStyle, dragGesture};
}
