import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function VerifyCode(): ReactElement {
  return <Text>VerifyCode</Text>;
}
