import {DarkTheme, type Theme} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';

import {colors} from '../theme';
import type {StackParamList} from './routes';

export const Stack = createStackNavigator<StackParamList>();

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

export const stackOptions: StackNavigationOptions = {
  headerShown: false,
  cardStyle: {flex: 1},
};

export const slideUpOptions: StackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
