import {SECOND_MS} from '@sotto/domain/time';
import type {ReactElement} from 'react';

import {Row} from '../../../../components/layout';
import {AppText} from '../../../../components/ui';
import {usePlaybackState} from '../../../../hooks/playback/usePlaybackState';
import {useNow} from '../../../../hooks/useNow';
import {formatDuration} from '../../../../services/format/formatDuration';
import {getDeadlineMs} from '../../../../services/playback/playbackState';
import {styles} from './styles';

function StopCountdown({
  deadlineMs,
}: {
  deadlineMs: number;
}): ReactElement | null {
  const remainingSec = (deadlineMs - useNow(SECOND_MS)) / SECOND_MS;
  return remainingSec > 0 ? (
    <AppText
      variant="caption"
      color="accent"
      style={styles.time}>{`Stops in ${formatDuration(remainingSec)}`}</AppText>
  ) : null;
}

interface TimeLabelsProps {
  leadingText: string;
  trailingText: string;
}

export function TimeLabels({
  leadingText,
  trailingText,
}: TimeLabelsProps): ReactElement {
  const deadlineMs = usePlaybackState(getDeadlineMs);
  return (
    <Row justify="space-between" gap="xs" isWrapping style={styles.timeLabels}>
      <AppText variant="caption" color="textSecondary" style={styles.time}>
        {leadingText}
      </AppText>
      {Number.isFinite(deadlineMs) && <StopCountdown deadlineMs={deadlineMs} />}
      <AppText variant="caption" color="textSecondary" style={styles.time}>
        {trailingText}
      </AppText>
    </Row>
  );
}
