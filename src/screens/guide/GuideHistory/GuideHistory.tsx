import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function GuideHistory(): ReactElement {
  return <Text>GuideHistory</Text>;
}
