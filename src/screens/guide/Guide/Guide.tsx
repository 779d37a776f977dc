import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Guide(): ReactElement {
  return <Text>Guide</Text>;
}
