import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';

import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {styles} from './styles';

const MAX_WINDOW_HEIGHT_FRACTION = 0.42;

/** The pinned controls of a screen or a sheet. With large text they scroll, to leave room for the content. */
export function Footer({children}: PropsWithChildren): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const isLargeText = useIsLargeText();

  // One element type at every text size, so a change of size does not remount `children`.
  return (
    <ScrollView
      scrollEnabled={isLargeText}
      // iOS ignores a tap on the status bar when two scroll views accept it.
      scrollsToTop={false}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      style={[styles.scroll, isLargeText && {maxHeight}]}
      contentContainerStyle={styles.footer}>
      {children}
    </ScrollView>
  );
}
