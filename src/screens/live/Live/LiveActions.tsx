import type {LiveSlot} from '@sotto/domain/live';
import type {ReactElement} from 'react';

import {Button, ErrorNotice, MediaRow} from '../../../components/ui';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {formatDownloadProgress} from '../../../services/downloads/formatDownloadProgress';
import {ReminderButton} from './ReminderButton';
import type {LiveRoomModel} from './useLiveRoom';

interface LiveActionsProps {
  room: LiveRoomModel;
  slot: LiveSlot;
}

function WaitingStatus({download, retryDownload}: LiveRoomModel): ReactElement {
  if (download.errorMessage) {
    return (
      <ErrorNotice message={download.errorMessage} onRetry={retryDownload} />
    );
  }
  const isReady = download.status === 'downloaded';
  return (
    <MediaRow
      isCard
      icon={isReady ? 'headphones' : 'download'}
      title="Waiting room"
      subtitle={
        isReady
          ? 'Stay here and it starts by itself.'
          : formatDownloadProgress(download.progress)
      }
    />
  );
}

export function LiveActions({room, slot}: LiveActionsProps): ReactElement {
  const isOnline = useIsOnline();
  if (room.isListening) {
    return (
      <Button label="Leave" variant="outline" onPress={room.leaveSession} />
    );
  }
  if (room.phase === 'upcoming' || room.phase === 'ended') {
    return <ReminderButton slot={slot} />;
  }
  if (!isOnline) {
    return <Button label="Reconnect to join" icon="cloud-off" isDisabled />;
  }
  if (room.phase === 'waiting') {
    return <WaitingStatus {...room} />;
  }
  return (
    <>
      <ErrorNotice message={room.errorMessage} />
      <Button
        label="Join now"
        icon="headphones"
        isLoading={room.isJoining}
        onPress={room.joinSession}
      />
    </>
  );
}
