import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function LibraryItem(): ReactElement {
  return <Text>LibraryItem</Text>;
}
