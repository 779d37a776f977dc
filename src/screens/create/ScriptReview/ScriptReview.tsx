import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function ScriptReview(): ReactElement {
  return <Text>ScriptReview</Text>;
}
