import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {AppText, Touchable} from '../../../../components/ui';
import {useAudioServices} from '../../../../hooks/playback/useAudioServices';
import {usePlaybackState} from '../../../../hooks/playback/usePlaybackState';
import {isTrackLoaded} from '../../../../services/playback/playbackState';
import {colors, sizes} from '../../../../theme';
import {styles} from './styles';

// The icon set's circular arrows leave no room for a number inside.
const BACK_ARROW_PATH = 'M11.3 14A14 14 0 1 0 22 9H18.5M22 5L18 9L22 13';

export function SkipButton({offsetSec}: {offsetSec: number}): ReactElement {
  const {controller} = useAudioServices();
  const isLoaded = usePlaybackState(isTrackLoaded);
  const isForward = offsetSec > 0;
  return (
    <Touchable
      accessibilityLabel={`${isForward ? 'Forward' : 'Back'} ${Math.abs(offsetSec)} seconds`}
      isDisabled={!isLoaded}
      style={styles.skipButton}
      onPress={() => controller.skipBy(offsetSec)}>
      <View style={isForward && styles.mirrored}>
        <Svg
          width={sizes.touchTarget}
          height={sizes.touchTarget}
          viewBox="0 1.5 44 44">
          <Path
            d={BACK_ARROW_PATH}
            fill="none"
            stroke={colors.text}
            strokeWidth={sizes.border}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <AppText
        variant="tabLabel"
        allowFontScaling={false}
        style={styles.skipLabel}>
        {Math.abs(offsetSec)}
      </AppText>
    </Touchable>
  );
}
