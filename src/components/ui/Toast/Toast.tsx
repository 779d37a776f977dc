import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ToastConfigParams} from 'react-native-toast-message';

import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {styles} from './styles';

export function Toast({
  text1: message,
  type,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement {
  const insets = useSafeAreaInsets();
  const isError = type === 'error';
  // The library keeps a dismissed toast mounted off screen.
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-hidden={!isVisible}
      style={[styles.toast, isError && styles.error, {marginTop: insets.top}]}>
      <Icon
        name={isError ? 'circle-alert' : 'circle-check'}
        color="textOnPrimary"
      />
      <AppText
        variant="labelSmall"
        color="textOnPrimary"
        style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
