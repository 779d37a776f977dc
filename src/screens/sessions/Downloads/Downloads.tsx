import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Downloads(): ReactElement {
  return <Text>Downloads</Text>;
}
