import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Reflection(): ReactElement {
  return <Text>Reflection</Text>;
}
