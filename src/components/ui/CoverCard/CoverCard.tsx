import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {AppText} from '../AppText';
import {Artwork, type ArtworkSource} from '../Artwork';
import {SelectionMark} from '../SelectionMark';
import {joinLabels, OptionalTouchable} from '../Touchable';
import {styles} from './styles';

interface CoverCardProps {
  artwork: ArtworkSource;
  title: string;
  overline?: string;
  subtitle?: string;
  size?: 'small' | 'regular' | 'large';
  /** When set, the card has the radio role. */
  isSelected?: boolean;
  /** A control of up to `sizes.control` points, in the bottom corner. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function CoverCard({
  artwork,
  title,
  overline,
  subtitle,
  size = 'regular',
  isSelected,
  trailing,
  onPress,
  accessibilityLabel = joinLabels(title, overline, subtitle),
  style,
}: CoverCardProps): ReactElement {
  const isLarge = size === 'large';
  return (
    <View style={[styles.card, styles[size], style]}>
      <OptionalTouchable
        accessibilityLabel={accessibilityLabel}
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-checked={isSelected}
        style={styles.target}
        onPress={onPress}>
        <Artwork {...artwork} detail="cover" scrim="bottom" />
        <View style={[styles.content, isLarge && styles.largeContent]}>
          <AppText variant="overline">{overline}</AppText>
          <View
            style={[
              styles.caption,
              Boolean(trailing) && styles.captionBeforeTrailing,
            ]}>
            <AppText
              variant={isLarge ? 'heading' : 'subheading'}
              numberOfLines={3}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            ) : null}
          </View>
        </View>
        {isSelected && (
          <View style={styles.selection}>
            <SelectionMark isSelected />
          </View>
        )}
      </OptionalTouchable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}
