import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Live(): ReactElement {
  return <Text>Live</Text>;
}
