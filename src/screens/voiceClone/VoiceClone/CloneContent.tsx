import type {CloneState} from '@sotto/domain/voiceClone';
import {type ReactElement, useEffect, useState} from 'react';

import {MembershipLock} from '../../../components/features/membership/MembershipLock';
import {useMembership} from '../../../hooks/account/useMembership';
import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import {ignoreFailure} from '../../../services/errors/ignoreFailure';
import {CloneScreen} from './CloneScreen';
import {DeleteCloneSheet} from './DeleteCloneSheet';
import {PendingView} from './PendingView';
import {ReadyView} from './ReadyView';
import {SetupSteps} from './SetupSteps';
import {useTakes} from './useTakes';

export function CloneContent({
  state,
}: {
  state: CloneState | null;
}): ReactElement {
  const {hasAccess} = useMembership();
  const {downloads} = useAudioServices();
  const takes = useTakes(state);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  // Recording again lasts until the server has a newer submission than this one.
  const [replacedId, setReplacedId] = useState<string | null>(null);

  // The preview is kept only while it is shown, since the clone can be deleted with no response reaching this device.
  const previewPath = state?.enrollment?.previewPath;
  useEffect(() => {
    if (previewPath !== undefined) {
      return () => {
        downloads.removeDownload(previewPath).catch(ignoreFailure);
      };
    }
  }, [downloads, previewPath]);

  function renderView(): ReactElement {
    const showDeleteSheet = (): void => setIsDeleteVisible(true);
    const isReplacing =
      hasAccess && state?.latestSubmission.submissionId === replacedId;

    if (state?.latestSubmission.isPending) {
      return (
        <PendingView
          hasWorkingClone={state.enrollment !== null}
          onDelete={showDeleteSheet}
        />
      );
    }
    if (state?.enrollment && !isReplacing) {
      return (
        <ReadyView
          enrollment={state.enrollment}
          hasFailedResubmission={takes.failure !== null}
          onReplace={() => setReplacedId(state.latestSubmission.submissionId)}
          onDelete={showDeleteSheet}
        />
      );
    }
    if (!hasAccess) {
      return (
        <CloneScreen hasArtwork={false}>
          <MembershipLock feature="clone" />
        </CloneScreen>
      );
    }
    return takes.isLoaded ? <SetupSteps takes={takes} /> : <CloneScreen />;
  }

  return (
    <>
      {renderView()}
      <DeleteCloneSheet
        isVisible={isDeleteVisible}
        onDeleted={takes.discardTakes}
        onClose={() => setIsDeleteVisible(false)}
      />
    </>
  );
}
