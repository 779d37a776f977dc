import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Journal(): ReactElement {
  return <Text>Journal</Text>;
}
