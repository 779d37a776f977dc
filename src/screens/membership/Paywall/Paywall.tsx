import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Paywall(): ReactElement {
  return <Text>Paywall</Text>;
}
