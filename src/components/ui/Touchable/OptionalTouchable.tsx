import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Touchable, type TouchableProps} from './Touchable';

interface OptionalTouchableProps extends TouchableProps {
  children: ReactNode;
}

/** A Touchable when `onPress` is set, and otherwise a plain View with no role. */
export function OptionalTouchable(props: OptionalTouchableProps): ReactElement {
  if (props.onPress) {
    return <Touchable {...props} />;
  }
  return <View style={props.style}>{props.children}</View>;
}
