import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {styles} from './styles';

const MAX_WINDOW_HEIGHT_FRACTION = 0.42;

/** The pinned controls of a screen or a sheet. With large text they scroll, to leave room for the content. */
export function Footer({children}: PropsWithChildren): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;

  return useIsLargeText() ? (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      style={[styles.scroll, {maxHeight}]}
      contentContainerStyle={styles.footer}>
      {children}
    </ScrollView>
  ) : (
    <View style={styles.footer}>{children}</View>
  );
}
