import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {Platform} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ToastProvider as LibraryToastProvider} from 'react-native-toast-notifications';

import {motion, spacing} from '../../../theme';
import {Toast} from './Toast';

function renderToast(toast: {message: ReactNode; type?: string}): ReactElement {
  return <Toast message={toast.message} isError={toast.type === 'danger'} />;
}

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The library applies the safe area itself on iOS only.
  const topInset = Platform.OS === 'ios' ? 0 : insets.top;
  return (
    <LibraryToastProvider
      placement="top"
      offsetTop={topInset + spacing.xs}
      animationDuration={isMotionReduced ? 0 : motion.sheetMs}
      renderToast={renderToast}>
      {children}
    </LibraryToastProvider>
  );
}
