import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Home(): ReactElement {
  return <Text>Home</Text>;
}
