import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function ProgramDay(): ReactElement {
  return <Text>ProgramDay</Text>;
}
