import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {Footer} from '../Footer';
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
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}
