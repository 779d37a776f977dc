import {type ReactElement, type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {MAX_CONSTRAINED_FONT_SCALE} from '../../../theme';
import {AppText} from '../../ui/AppText';
import {IconButton} from '../../ui/IconButton';
import {styles} from './styles';

const BACK_BUTTONS = {
  back: {icon: 'chevron-left', accessibilityLabel: 'Back'},
  close: {icon: 'x', accessibilityLabel: 'Close'},
  collapse: {icon: 'chevron-down', accessibilityLabel: 'Collapse'},
} as const;

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  backVariant?: keyof typeof BACK_BUTTONS;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  backVariant = 'back',
  trailing,
}: ScreenHeaderProps): ReactElement {
  // Both sides take the same width, which centres the title.
  const [trailingWidth, setTrailingWidth] = useState(0);
  return (
    <View style={styles.header}>
      <View style={[styles.leading, {width: trailingWidth}]}>
        {onBack && (
          <IconButton {...BACK_BUTTONS[backVariant]} onPress={onBack} />
        )}
      </View>
      {title ? (
        <AppText
          variant="subheading"
          align="center"
          maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          numberOfLines={2}
          style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View
        style={styles.trailing}
        onLayout={event => setTrailingWidth(event.nativeEvent.layout.width)}>
        {trailing}
      </View>
    </View>
  );
}
