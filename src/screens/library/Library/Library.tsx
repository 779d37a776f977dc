import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Library(): ReactElement {
  return <Text>Library</Text>;
}
