import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function CapsuleEditor(): ReactElement {
  return <Text>CapsuleEditor</Text>;
}
