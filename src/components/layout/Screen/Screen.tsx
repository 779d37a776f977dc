import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useDeviceServices} from '../../../hooks/useDeviceServices';
import {gradients, spacing, type SpacingName} from '../../../theme';
import {Artwork, type ArtworkScrim, type ArtworkSource} from '../../ui/Artwork';
import {FixedBody} from './FixedBody';
import {ScrollingBody} from './ScrollingBody';
import {styles} from './styles';

interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** A full-bleed background in place of the gradient. */
  artwork?: ArtworkSource;
  scrim?: ArtworkScrim;
  /** Set to false when the content is a list that scrolls itself. */
  isScrollable?: boolean;
  /** The tab bar covers the bottom inset, so a tab screen leaves it out. */
  isTab?: boolean;
  hasGutter?: boolean;
  gap?: SpacingName;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  artwork,
  scrim = 'full',
  isScrollable = true,
  isTab = false,
  hasGutter = true,
  gap = 'lg',
  contentStyle,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const {views} = useDeviceServices();
  const insets = useSafeAreaInsets();
  const bodyProps = {
    footer,
    children,
    bottomInset: isTab ? 0 : insets.bottom,
    contentStyle: [
      styles.content,
      hasGutter && styles.gutter,
      {gap: spacing[gap]},
      contentStyle,
    ],
  };
  return (
    <View style={styles.screen}>
      {artwork ? (
        <Artwork {...artwork} detail="full" scrim={scrim} />
      ) : (
        <views.Gradient
          colors={gradients.background}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {isScrollable ? (
          <ScrollingBody {...bodyProps} scrollRef={scrollRef} />
        ) : (
          <FixedBody {...bodyProps} />
        )}
      </View>
    </View>
  );
}
