import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Onboarding(): ReactElement {
  return <Text>Onboarding</Text>;
}
