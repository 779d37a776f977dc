import type {PropsWithChildren, ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import ToastMessage, {type ToastConfig} from 'react-native-toast-message';

import {motion, spacing} from '../../../theme';
import {Toast} from './Toast';

const TOAST_CONFIG: ToastConfig = {
  success: params => <Toast {...params} />,
  error: params => <Toast {...params} />,
};

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const duration = useReducedMotion() ? 0 : motion.sheetMs;
  return (
    <>
      {children}
      <ToastMessage
        config={TOAST_CONFIG}
        topOffset={spacing.md}
        animationConfig={{type: 'timing', duration}}
      />
    </>
  );
}
