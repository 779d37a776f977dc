import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function MySessions(): ReactElement {
  return <Text>MySessions</Text>;
}
