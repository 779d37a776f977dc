import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function SignIn(): ReactElement {
  return <Text>SignIn</Text>;
}
