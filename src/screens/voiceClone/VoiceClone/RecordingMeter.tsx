import {PROMPT_DURATION_SEC} from '@sotto/domain/voiceClone';
import {type ReactElement, useEffect, useState} from 'react';
import {View} from 'react-native';

import {Row} from '../../../components/layout';
import {AppText, Card, ProgressRing} from '../../../components/ui';
import {getProgressAccessibilityProps} from '../../../components/ui/ProgressBar/progress';
import type {Recording} from '../../../hooks/recording/useRecording';
import {formatCount} from '../../../services/format/formatCount';
import {MAX_CONSTRAINED_FONT_SCALE, sizes} from '../../../theme';
import {styles} from './styles';

const BAR_COUNT = 30;

/** The countdown, and the latest levels with the newest on the right. */
export function RecordingMeter({
  elapsedSec,
  level,
}: Pick<Recording, 'elapsedSec' | 'level'>): ReactElement {
  const [levels, setLevels] = useState<number[]>(Array(BAR_COUNT).fill(0));
  const remainingSec = Math.max(PROMPT_DURATION_SEC - elapsedSec, 0);
  const displayedSec = Math.ceil(remainingSec);

  // Depends on elapsedSec so that the bars also advance through silence.
  useEffect(() => {
    setLevels(previousLevels => [...previousLevels.slice(1), level]);
  }, [elapsedSec, level]);

  return (
    <Card padding="md">
      <Row gap="md" align="center">
        <ProgressRing
          progress={remainingSec / PROMPT_DURATION_SEC}
          accessibilityLabel={`${formatCount(displayedSec, 'second')} left`}
          size={sizes.control}
          strokeWidth={sizes.track}>
          <AppText
            variant="button"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
            {displayedSec}
          </AppText>
        </ProgressRing>
        <View
          {...getProgressAccessibilityProps('Microphone level', level)}
          style={styles.meter}>
          {levels.map((barLevel, index) => (
            <View
              key={index}
              style={[styles.meterBar, {height: barLevel * sizes.control}]}
            />
          ))}
        </View>
      </Row>
    </Card>
  );
}
