import type {LiveOccurrence, LivePhase} from '@sotto/domain/live';
import type {EpochMs} from '@sotto/domain/schemas';
import {SECOND_MS} from '@sotto/domain/time';
import type {ReactElement} from 'react';

import {CurrentLine} from '../../../components/features/catalog/CurrentLine';
import {TimerRing} from '../../../components/features/catalog/TimerRing';
import {getLiveArtwork} from '../../../components/features/live/getLiveArtwork';
import {ListenerCount} from '../../../components/features/live/ListenerCount';
import {Row, Screen, Stack} from '../../../components/layout';
import {AppText, useAnnouncement} from '../../../components/ui';
import {formatItemLength} from '../../../services/catalog/formatCatalogItem';
import {formatDuration} from '../../../services/format/formatDuration';
import {formatCountdown} from '../../../services/live/formatLive';
import {LiveActions} from './LiveActions';
import {LiveSchedule} from './LiveSchedule';
import {useLiveRoom} from './useLiveRoom';

const ANNOUNCEMENTS: Partial<Record<LivePhase, string>> = {
  waiting: 'You’re in the waiting room.',
  live: 'The session is live.',
  ended: 'The session has ended.',
};

interface LiveRoomProps {
  header: ReactElement;
  occurrence: LiveOccurrence;
  nowMs: EpochMs;
}

function getRingText(
  phase: LivePhase,
  elapsedMs: number,
): {label: string; value: string} {
  switch (phase) {
    case 'ended':
      return {label: 'Session', value: 'Ended'};
    case 'live':
      return {label: 'Live now', value: formatDuration(elapsedMs / SECOND_MS)};
    default:
      return {label: 'Begins in', value: formatCountdown(-elapsedMs)};
  }
}

export function LiveRoom({
  header,
  occurrence,
  nowMs,
}: LiveRoomProps): ReactElement {
  const room = useLiveRoom(occurrence, nowMs);
  const {phase} = room;
  const {event, roomId, slot, startMs} = occurrence;
  useAnnouncement(ANNOUNCEMENTS[phase]);

  return (
    <Screen
      artwork={getLiveArtwork(slot, event.title)}
      header={header}
      footer={<LiveActions room={room} slot={slot} />}>
      <TimerRing
        {...getRingText(phase, nowMs - startMs)}
        isActive={phase !== 'ended'}
      />
      <Stack gap="sm">
        <AppText variant="title" align="center">
          {event.title}
        </AppText>
        <Row gap="md" justify="center" isWrapping>
          {(phase === 'waiting' || phase === 'live') && (
            <ListenerCount roomId={roomId} />
          )}
          <AppText
            variant="bodySmall"
            color="textSecondary">{`${formatItemLength(event)} · Free`}</AppText>
        </Row>
      </Stack>
      {room.isListening && <CurrentLine />}
      {phase === 'waiting' && (
        <AppText color="textSecondary" align="center">
          {event.description}
        </AppText>
      )}
      {!room.isListening && phase !== 'waiting' && (
        <LiveSchedule nowMs={nowMs} />
      )}
    </Screen>
  );
}
