import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Player(): ReactElement {
  return <Text>Player</Text>;
}
