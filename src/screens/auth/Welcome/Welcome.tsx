import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Welcome(): ReactElement {
  return <Text>Welcome</Text>;
}
