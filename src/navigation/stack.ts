import {DarkTheme, type Theme} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import {Platform} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {colors} from '../theme';
import type {StackParamList} from './routes';

export const Stack = createStackNavigator<StackParamList>();

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

interface StackOptions {
  stackOptions: StackNavigationOptions;
  slideUpOptions: StackNavigationOptions;
}

/** The stack navigator ignores Reduce Motion, so these options turn its slides off. */
export function useStackOptions(): StackOptions {
  const isMotionReduced = useReducedMotion();
  return {
    stackOptions: {
      headerShown: false,
      cardStyle: {flex: 1},
      animation: isMotionReduced ? 'none' : undefined,
      // Without an animation, the back swipe is off by default.
      gestureEnabled: Platform.OS === 'ios',
    },
    slideUpOptions: {
      gestureEnabled: false,
      animation: isMotionReduced ? 'none' : 'slide_from_bottom',
    },
  };
}
