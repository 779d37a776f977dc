import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function ProgramStart(): ReactElement {
  return <Text>ProgramStart</Text>;
}
