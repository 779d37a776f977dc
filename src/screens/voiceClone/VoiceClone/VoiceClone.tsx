import {getStatePath} from '@sotto/domain/paths';
import {cloneStateSchema} from '@sotto/domain/voiceClone';
import type {ReactElement} from 'react';

import {ErrorState, LoadingState} from '../../../components/ui';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useDocument} from '../../../hooks/useDocument';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {CloneContent} from './CloneContent';
import {CloneScreen} from './CloneScreen';

export function VoiceClone(): ReactElement {
  const {uid} = useAccountScope();
  const isOnline = useIsOnline();
  const {data, errorMessage, retry} = useDocument(
    getStatePath(uid, 'voiceClone'),
    cloneStateSchema,
  );

  if (errorMessage) {
    return (
      <CloneScreen hasArtwork={false}>
        <ErrorState message={errorMessage} onRetry={retry} />
      </CloneScreen>
    );
  }
  if (data !== undefined) {
    return <CloneContent state={data} />;
  }
  return (
    <CloneScreen hasArtwork={isOnline}>
      {isOnline ? (
        <LoadingState shape="card" onRetry={retry} />
      ) : (
        <ErrorState
          icon="wifi-off"
          title="You’re offline"
          message="Reconnect to set up or manage your voice. Anything you’ve recorded is still on this phone."
          onRetry={retry}
        />
      )}
    </CloneScreen>
  );
}
