import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {styles} from './styles';

export interface BodyProps {
  footer: ReactNode;
  bottomInset: number;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shrinks to the space above the keyboard. */
export function FixedBody({
  footer,
  bottomInset,
  contentStyle,
  children,
}: BodyProps): ReactElement {
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={[styles.fill, {marginBottom: bottomInset}]}>
      <View style={[styles.fill, contentStyle]}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}
