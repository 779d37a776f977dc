import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useIsCompact} from '../../../hooks/useIsCompact';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {AppText} from '../AppText';
import {Artwork, type ArtworkSource} from '../Artwork';
import {SelectionMark} from '../SelectionMark';
import {joinLabels, OptionalTouchable} from '../Touchable';
import {styles} from './styles';

/** The card grows to keep a long caption on the scrim, below the bright horizon. */
const MAX_CAPTION_HEIGHT_FRACTION = 0.44;
/** A larger title would fit only one word a line. */
const MAX_TITLE_FONT_SCALE = 1.5;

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
  const [captionHeight, setCaptionHeight] = useState(0);
  const isLargeText = useIsLargeText();
  const hasTrailing = Boolean(trailing);
  const minHeight = Math.round(captionHeight / MAX_CAPTION_HEIGHT_FRACTION);
  const isLarge = size === 'large';
  const heightStyle = styles[useIsCompact() && isLarge ? 'regular' : size];
  const overlineText = overline ? (
    <AppText variant="overline">{overline}</AppText>
  ) : null;
  return (
    <View style={[styles.card, heightStyle, style]}>
      <OptionalTouchable
        accessibilityLabel={accessibilityLabel}
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-checked={isSelected}
        style={[styles.target, !isLargeText && {minHeight}]}
        onPress={onPress}>
        <Artwork
          {...artwork}
          detail="cover"
          scrim={isLargeText ? 'full' : 'bottom'}
        />
        <View style={styles.header}>{isLarge && overlineText}</View>
        <View
          style={[
            styles.caption,
            isLarge && styles.largeCaption,
            hasTrailing && !isLargeText && styles.captionBeforeTrailing,
          ]}
          onLayout={event => setCaptionHeight(event.nativeEvent.layout.height)}>
          {!isLarge && overlineText}
          <AppText
            variant={isLarge ? 'heading' : 'subheading'}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            numberOfLines={isLargeText ? undefined : 3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="textSecondary"
              style={
                hasTrailing && isLargeText && styles.subtitleBeforeTrailing
              }>
              {subtitle}
            </AppText>
          ) : null}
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
