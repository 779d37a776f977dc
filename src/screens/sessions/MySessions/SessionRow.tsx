import type {ReactElement} from 'react';

import {IconButton, MediaRow, ProgressBar} from '../../../components/ui';
import {useDownload} from '../../../hooks/playback/useDownload';
import {useOpenSession} from '../../../hooks/sessions/useOpenSession';
import type {SessionSummary} from '../../../services/sessions/sessionSummary';
import {describeSession} from './describeSession';
import {styles} from './styles';

interface SessionRowProps {
  session: SessionSummary;
  onOpenMenu(session: SessionSummary): void;
}

export function SessionRow({
  session,
  onOpenMenu,
}: SessionRowProps): ReactElement {
  const openSession = useOpenSession();
  const {text, isError, progress} = describeSession(
    session,
    useDownload(session.audioPath),
  );
  return (
    <MediaRow
      artwork={{modality: session.modality, seed: session.id}}
      title={session.title}
      subtitle={text}
      subtitleColor={isError ? 'error' : 'textSecondary'}
      onPress={() => openSession(session)}
      trailing={
        <>
          {session.status === 'failed' && (
            <IconButton
              icon="refresh-cw"
              accessibilityLabel={`Retry ${session.title}`}
              onPress={() => openSession(session)}
            />
          )}
          <IconButton
            icon="ellipsis"
            variant="quiet"
            accessibilityLabel={`Options for ${session.title}`}
            style={styles.menuButton}
            onPress={() => onOpenMenu(session)}
          />
        </>
      }>
      {progress !== undefined && (
        <ProgressBar progress={progress} accessibilityLabel={text} />
      )}
    </MediaRow>
  );
}
