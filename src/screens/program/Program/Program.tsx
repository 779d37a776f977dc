import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Program(): ReactElement {
  return <Text>Program</Text>;
}
