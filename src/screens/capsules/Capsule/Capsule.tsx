import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Capsule(): ReactElement {
  return <Text>Capsule</Text>;
}
