import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function Reminders(): ReactElement {
  return <Text>Reminders</Text>;
}
