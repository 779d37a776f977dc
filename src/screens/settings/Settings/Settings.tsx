import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Settings(): ReactElement {
  return <Text>Settings</Text>;
}
