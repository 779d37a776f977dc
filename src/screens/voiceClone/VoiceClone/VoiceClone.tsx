import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function VoiceClone(): ReactElement {
  return <Text>VoiceClone</Text>;
}
