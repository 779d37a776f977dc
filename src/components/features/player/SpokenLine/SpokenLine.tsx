import {useIsCompact} from '../../../../hooks/useIsCompact';
import {getCaptionText} from '@sotto/domain/playback';
import type {ScriptLine} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
} from 'react-native-reanimated';

import {AppText} from '../../../ui';
import {motion, typography} from '../../../../theme';
import {styles} from './styles';

interface SpokenLineProps {
  line: ScriptLine | undefined;
  /** Height is reserved for this many rows, so that the layout holds still between lines. */
  rowCount: number;
  /** Longer text is set smaller. */
  maxLargeCharacterCount: number;
}

export function SpokenLine({
  line,
  rowCount,
  maxLargeCharacterCount,
}: SpokenLineProps): ReactElement {
  const isCompact = useIsCompact();
  const text = line ? getCaptionText(line) : '';
  const variant = isCompact ? 'bodyLarge' : 'spoken';
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <View
        collapsable={false}
        style={[
          styles.line,
          {minHeight: rowCount * typography[variant].lineHeight},
        ]}>
        <Animated.View
          key={text}
          entering={FadeIn.duration(motion.fadeMs)}
          exiting={FadeOut.duration(motion.quickMs)}>
          <AppText
            variant={
              text.length > maxLargeCharacterCount ? 'bodyLarge' : variant
            }
            align="center">
            {text}
          </AppText>
        </Animated.View>
      </View>
    </LayoutAnimationConfig>
  );
}
