import type {ReactElement} from 'react';
import {Text} from 'react-native';

export function DeleteAccount(): ReactElement {
  return <Text>DeleteAccount</Text>;
}
