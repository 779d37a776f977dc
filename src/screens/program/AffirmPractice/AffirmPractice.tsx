import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function AffirmPractice(): ReactElement {
  return <Text>AffirmPractice</Text>;
}
