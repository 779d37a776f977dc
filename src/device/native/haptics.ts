import {trigger} from 'react-native-haptic-feedback';

import type {Haptics} from '../haptics';

const FEEDBACK_TYPES = {
  tap: 'impactLight',
  success: 'notificationSuccess',
} as const;

export const nativeHaptics: Haptics = {
  playFeedback: kind => trigger(FEEDBACK_TYPES[kind]),
};
