import type {CloneFailure, CloneState} from '@sotto/domain/voiceClone';
import {useEffect, useEffectEvent, useState} from 'react';
import {z} from 'zod';

import {useAccountScope} from '../../../hooks/useAccountScope';
import {useStoredDraft} from '../../../hooks/useStoredDraft';
import {createId} from '../../../services/createId';
import {ignoreFailure} from '../../../services/errors/ignoreFailure';
import {
  readTakeUris,
  removeTakeFiles,
  saveTakeFile,
} from '../../../services/voiceClone/takeFiles';
import {uploadTakes} from '../../../services/voiceClone/uploadTakes';

const submissionIdSchema = z.string().nullable();

export interface Takes {
  isLoaded: boolean;
  /** One entry for each prompt, null where it has no take. */
  uris: (string | null)[];
  /** Why the server refused these takes. A retake clears it. */
  failure: CloneFailure | null;
  saveTake(promptIndex: number, recordingPath: string): Promise<void>;
  submitTakes(): Promise<void>;
  discardTakes(): Promise<void>;
}

/** The recordings on this phone. They stay until a clone has been made from them. */
export function useTakes(state: CloneState | null): Takes {
  const scope = useAccountScope();
  const [uris, setUris] = useState<(string | null)[] | null>(null);
  // The id under which these takes were sent. A retry reuses it, so it cannot count twice.
  const sentId = useStoredDraft(
    'voiceCloneSubmissionId',
    submissionIdSchema,
    null,
  );
  const isReceived = state?.latestSubmission.submissionId === sentId.draft;
  const isEnrolled = state?.enrollment?.submissionId === sentId.draft;

  async function changeTakes(fileChange: Promise<void>): Promise<void> {
    await fileChange;
    setUris(await readTakeUris(scope));
    sentId.clearDraft();
  }

  const discardTakes = (): Promise<void> => changeTakes(removeTakeFiles(scope));
  const handleEnrolled = useEffectEvent(discardTakes);

  useEffect(() => {
    readTakeUris(scope).then(setUris);
  }, [scope]);

  useEffect(() => {
    if (isEnrolled) {
      handleEnrolled().catch(ignoreFailure);
    }
  }, [isEnrolled]);

  return {
    isLoaded: uris !== null && sentId.isLoaded,
    uris: uris ?? [],
    failure: isReceived ? state.latestSubmission.failure : null,
    saveTake: (promptIndex, recordingPath) =>
      changeTakes(saveTakeFile(scope, promptIndex, recordingPath)),
    submitTakes() {
      const submissionId =
        sentId.draft === null || isReceived ? createId() : sentId.draft;
      sentId.setDraft(submissionId);
      return uploadTakes(scope, submissionId);
    },
    discardTakes,
  };
}
