import {hasSameLines, updateDraftContract} from '@sotto/domain/sessions';
import type {VoiceId} from '@sotto/domain/voices';
import {generateScriptContract} from '@sotto/domain/writing';
import {useEffect, useMemo} from 'react';

import type {LoadedSession} from '../../../components/features/create/SessionLoader';
import {type Approval, useApproval} from '../../../hooks/create/useApproval';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {type Action, useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useToast} from '../../../hooks/useToast';
import {replaceOwnRoute} from '../../../navigation/replaceOwnRoute';
import {ROUTES} from '../../../navigation/routes';
import {closeLine} from '../../../services/create/scriptEditing';
import {
  findScriptProblem,
  type ScriptProblem,
} from '../../../services/create/scriptProblems';
import {createId} from '../../../services/createId';
import {callFunction} from '../../../services/server/callFunction';
import {type ScriptEdits, useScriptEdits} from './useScriptEdits';

export interface ScriptReviewState {
  edits: ScriptEdits;
  hasEdits: boolean;
  problem: ScriptProblem | null;
  approval: Approval;
  /** Without `lengthMin`, the new script keeps the session's length. */
  regeneration: Action<[lengthMin?: number]>;
  voiceChange: Action<[voiceId: VoiceId]>;
}

/** Sends the edits to the server when the user leaves, so that the account's other phones have them. */
function useSaveOnLeave(
  {session, draftScript}: LoadedSession,
  edits: ScriptEdits,
): void {
  const scope = useAccountScope();
  const navigation = useAppNavigation();
  const {showToast} = useToast();

  useEffect(() =>
    navigation.addListener('beforeRemove', () => {
      if (!edits.isLoaded) {
        return;
      }
      const {script} = closeLine(edits);
      if (
        session.status !== 'draft' ||
        hasSameLines(script, draftScript.script)
      ) {
        edits.clearEdits();
        return;
      }
      callFunction(scope, updateDraftContract, {
        sessionId: session.id,
        generationId: draftScript.generationId,
        script,
      }).then(edits.clearEdits, () => showToast('Edits saved on this phone'));
    }),
  );
}

export function useScriptReview(
  loadedSession: LoadedSession,
): ScriptReviewState {
  const {session, draftScript} = loadedSession;
  const sessionId = session.id;
  const scope = useAccountScope();
  const navigation = useAppNavigation();
  const {showToast} = useToast();
  const edits = useScriptEdits(sessionId, draftScript);
  const approval = useApproval(session, edits.script);
  const problem = useMemo(
    () => findScriptProblem(edits.script, session),
    [edits.script, session],
  );
  useSaveOnLeave(loadedSession, edits);

  // Following the status also covers an approval whose response was lost.
  useEffect(() => {
    if (session.status !== 'draft') {
      replaceOwnRoute(navigation, ROUTES.SESSION_DETAIL, {sessionId});
    }
  }, [navigation, session.status, sessionId]);

  const regeneration = useAction(async (lengthMin?: number) => {
    approval.clearError();
    await callFunction(scope, generateScriptContract, {
      kind: 'regenerate',
      sessionId,
      generationId: createId(),
      lengthMin,
    });
    edits.clearEdits();
    showToast('Here’s a new script');
  });

  const voiceChange = useAction((voiceId: VoiceId) => {
    approval.clearError();
    const {generationId, script} = draftScript;
    return callFunction(scope, updateDraftContract, {
      sessionId,
      generationId,
      script,
      voiceId,
    });
  });

  useErrorToast(regeneration.errorMessage);
  useErrorToast(voiceChange.errorMessage);

  return {
    edits,
    hasEdits:
      draftScript.isEdited ||
      edits.lineEdit !== null ||
      !hasSameLines(edits.script, draftScript.script),
    problem,
    approval,
    regeneration,
    voiceChange,
  };
}
