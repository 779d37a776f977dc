import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Legal(): ReactElement {
  return <Text>Legal</Text>;
}
