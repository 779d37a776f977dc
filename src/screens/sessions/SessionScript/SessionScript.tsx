import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function SessionScript(): ReactElement {
  return <Text>SessionScript</Text>;
}
