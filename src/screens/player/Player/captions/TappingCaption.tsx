import {useIllustrationHeight} from '../useIllustrationHeight';
import {useIsCompact} from '../../../../hooks/useIsCompact';
import {TAP_POINT_HINTS} from '@sotto/content/tapping';
import {countRounds} from '@sotto/domain/playback';
import {type ScriptLine, TAP_POINT_LABELS} from '@sotto/domain/scripts';
import type {SessionScript} from '@sotto/domain/sessions';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {TappingFigure} from '../../../../components/features/player/TappingFigure';
import {Row} from '../../../../components/layout';
import {AppText, Badge} from '../../../../components/ui';
import {useLineIndex} from '../../../../hooks/playback/useLineIndex';
import {usePlaybackState} from '../../../../hooks/playback/usePlaybackState';
import {SpokenLine} from '../../../../components/features/player/SpokenLine';
import {useKeepAwake} from '../../../../hooks/useKeepAwake';
import {styles} from './styles';
import {useTappingHaptics} from './useTappingHaptics';

/** The figure has no halo, so it can be taller than the ring. */
const FIGURE_SCALE = 1.18;

function getRoundLabel(lines: ScriptLine[], lineIndex: number): string {
  const line: ScriptLine | undefined = lines[lineIndex];
  if (!line?.tapPoint) {
    return line?.stage ?? 'Listen';
  }
  return line.tapPoint === 'side_of_hand'
    ? 'Setup'
    : `Round ${countRounds(lines.slice(0, lineIndex + 1))} of ${countRounds(lines)}`;
}

export function TappingCaption({
  script,
}: {
  script: SessionScript | null;
}): ReactElement {
  const isCompact = useIsCompact();
  const illustrationHeight = useIllustrationHeight();
  const isPlaying = usePlaybackState(state => state.status === 'playing');
  const lineIndex = useLineIndex(script);
  const line = script?.script[lineIndex];
  const point = line?.tapPoint;
  useKeepAwake(isPlaying);
  useTappingHaptics(isPlaying && point ? lineIndex : null);

  return (
    <View style={styles.container}>
      <TappingFigure
        height={illustrationHeight * FIGURE_SCALE}
        activePoint={point}
        isPulsing={isPlaying}
      />
      {script && (
        <>
          <Row gap="sm" justify="center" isWrapping>
            <Badge label={getRoundLabel(script.script, lineIndex)} />
            {point && <Badge label={TAP_POINT_LABELS[point]} isHighlighted />}
          </Row>
          <AppText variant="caption" align="center">
            {TAP_POINT_HINTS[point ?? 'none']}
          </AppText>
          <SpokenLine
            line={line}
            rowCount={isCompact ? 2 : 3}
            maxLargeCharacterCount={80}
          />
        </>
      )}
    </View>
  );
}
