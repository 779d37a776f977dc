import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function CrisisHelp(): ReactElement {
  return <Text>CrisisHelp</Text>;
}
