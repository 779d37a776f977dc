import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Membership(): ReactElement {
  return <Text>Membership</Text>;
}
