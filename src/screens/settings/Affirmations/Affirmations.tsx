import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Affirmations(): ReactElement {
  return <Text>Affirmations</Text>;
}
