import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function CreditHistory(): ReactElement {
  return <Text>CreditHistory</Text>;
}
