import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {styles} from './styles';

interface ChipRowProps {
  /** Scrolls sideways, out to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({
  isScrollable = false,
  children,
}: ChipRowProps): ReactElement {
  if (!isScrollable) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}
