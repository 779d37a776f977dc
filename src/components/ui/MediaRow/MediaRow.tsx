import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {type ColorName, sizes} from '../../../theme';
import type {ArtworkSource} from '../Artwork';
import {surfaceStyles} from '../Card';
import {Icon, type IconName} from '../Icon';
import {IconCircle} from '../IconCircle';
import {RowText} from '../RowText';
import {Thumbnail} from '../Thumbnail';
import {joinLabels, OptionalTouchable} from '../Touchable';
import {styles} from './styles';

interface MediaRowProps {
  title: string;
  overline?: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  artwork?: ArtworkSource;
  /** For a row with no `artwork`. */
  icon?: IconName;
  /** Drawn beside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isCard?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Drawn under the subtitle, inside the pressable area. */
  children?: ReactNode;
}

export function MediaRow({
  artwork,
  icon,
  trailing,
  hasChevron = false,
  isCard = false,
  onPress,
  accessibilityLabel,
  ...textProps
}: MediaRowProps): ReactElement {
  const {title, overline, subtitle} = textProps;
  // Large text needs the width of the picture.
  const hasPicture = !useIsLargeText();
  return (
    <View style={[styles.row, isCard && [surfaceStyles.card, styles.card]]}>
      <OptionalTouchable
        accessibilityLabel={
          accessibilityLabel ?? joinLabels(title, overline, subtitle)
        }
        style={[
          styles.content,
          isCard && styles.cardContent,
          isCard && !hasPicture && styles.textCardContent,
        ]}
        onPress={onPress}>
        {hasPicture && artwork && (
          <Thumbnail
            artwork={artwork}
            size={isCard ? sizes.thumbnail : sizes.thumbnailLarge}
          />
        )}
        {hasPicture && icon && (
          <View style={styles.icon}>
            <IconCircle icon={icon} />
          </View>
        )}
        <RowText {...textProps} />
        {hasChevron && <Icon name="chevron-right" />}
      </OptionalTouchable>
      {trailing}
    </View>
  );
}
