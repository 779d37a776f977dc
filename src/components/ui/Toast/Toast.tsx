import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {styles} from './styles';

interface ToastProps {
  message: ReactNode;
  isError: boolean;
}

export function Toast({message, isError}: ToastProps): ReactElement {
  return (
    <View role={isError ? 'alert' : 'status'} style={styles.toast}>
      <Icon
        name={isError ? 'circle-alert' : 'circle-check'}
        color={isError ? 'error' : 'accent'}
      />
      <AppText variant="labelSmall" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
