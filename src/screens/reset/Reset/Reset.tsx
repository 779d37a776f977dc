import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Reset(): ReactElement {
  return <Text>Reset</Text>;
}
