import {getStatePath} from '@sotto/domain/paths';
import {cloneStateSchema} from '@sotto/domain/voiceClone';
import type {ReactElement} from 'react';

import {PendingState} from '../../../components/features/app/PendingState';
import {Skeleton} from '../../../components/ui';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useDocument} from '../../../hooks/useDocument';
import {CloneContent} from './CloneContent';
import {CloneScreen} from './CloneScreen';

export function VoiceClone(): ReactElement {
  const {uid} = useAccountScope();
  const resource = useDocument(
    getStatePath(uid, 'voiceClone'),
    cloneStateSchema,
  );

  if (resource.data !== undefined && !resource.errorMessage) {
    return <CloneContent state={resource.data} />;
  }
  return (
    <CloneScreen hasArtwork={false}>
      <PendingState
        resource={resource}
        offlineMessage="Reconnect to set up or manage your voice. Anything you’ve recorded is still on this phone.">
        <Skeleton shape="ring" />
        <Skeleton shape="text" rowCount={2} />
      </PendingState>
    </CloneScreen>
  );
}
