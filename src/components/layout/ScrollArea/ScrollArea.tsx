import type {ReactElement, ReactNode} from 'react';
import {ScrollView, type StyleProp, type ViewStyle} from 'react-native';

import {styles} from './styles';
import {useScrollEdges} from './useScrollEdges';

interface ScrollAreaProps {
  hasFooter?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Content between the gutters that scrolls only when it does not fit. */
export function ScrollArea({
  hasFooter = false,
  contentStyle,
  children,
}: ScrollAreaProps): ReactElement {
  return (
    <ScrollView
      {...useScrollEdges(hasFooter)}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={[styles.content, contentStyle]}>
      {children}
    </ScrollView>
  );
}
