import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function SessionDetail(): ReactElement {
  return <Text>SessionDetail</Text>;
}
