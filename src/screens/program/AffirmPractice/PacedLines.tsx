import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {Screen, Row} from '../../../components/layout';
import {
  ErrorNotice,
  type ArtworkSource,
  AppText,
  BreathingRing,
  IconButton,
  StepProgress,
  useAnnouncement,
} from '../../../components/ui';
import {useKeepAwake} from '../../../hooks/useKeepAwake';
import {MAX_CONSTRAINED_FONT_SCALE, motion} from '../../../theme';
import {styles} from './styles';
import {usePacing} from './usePacing';

const RING_TO_WINDOW_HEIGHT_RATIO = 0.22;

interface PacedLinesProps {
  artwork: ArtworkSource;
  header: ReactElement;
  lines: string[];
  instruction: string;
  errorMessage: string | null;
  onFinish: () => void;
}

export function PacedLines({
  lines,
  instruction,
  errorMessage,
  onFinish,
  ...screenProps
}: PacedLinesProps): ReactElement {
  const ringSize = Math.round(
    useWindowDimensions().height * RING_TO_WINDOW_HEIGHT_RATIO,
  );
  const {lineIndex, cue, isPaused, togglePause, goToLine} = usePacing(
    lines.length,
    onFinish,
  );
  const isLastLine = lineIndex === lines.length - 1;
  useKeepAwake(!isPaused);
  useAnnouncement(lines[lineIndex]);
  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Row gap="xxl" justify="center">
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous line"
          isDisabled={lineIndex === 0}
          onPress={() => goToLine(lineIndex - 1)}
        />
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          variant="primary"
          size="large"
          accessibilityLabel={isPaused ? 'Resume' : 'Pause'}
          onPress={togglePause}
        />
        <IconButton
          icon={isLastLine ? 'check' : 'chevron-right'}
          accessibilityLabel={isLastLine ? 'Finish' : 'Next line'}
          onPress={() => goToLine(lineIndex + 1)}
        />
      </Row>
    </>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      <StepProgress stepNumber={lineIndex + 1} stepCount={lines.length} />
      {/* Remounting restarts the ring on an in-breath. */}
      <Animated.View
        key={lineIndex}
        entering={FadeIn.duration(motion.fadeMs)}
        style={styles.stage}>
        <BreathingRing size={ringSize} isActive={!isPaused}>
          <AppText
            variant="label"
            align="center"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
            {isPaused ? 'Paused' : cue}
          </AppText>
        </BreathingRing>
        <AppText variant="spokenLarge" align="center" style={styles.line}>
          {lines[lineIndex]}
        </AppText>
      </Animated.View>

      <AppText variant="bodySmall" color="textSecondary" align="center">
        {instruction}
      </AppText>
    </Screen>
  );
}
