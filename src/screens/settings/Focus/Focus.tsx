import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Focus(): ReactElement {
  return <Text>Focus</Text>;
}
