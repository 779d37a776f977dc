import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Create(): ReactElement {
  return <Text>Create</Text>;
}
