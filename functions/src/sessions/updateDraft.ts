import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import {hasSameLines, type updateDraftContract} from '@sotto/domain/sessions';

import type {UserContext} from '../platform/context';
import {runUserTransaction} from '../platform/transactions';
import {assertScriptStorable} from './assertScriptStorable';
import {
  assertIsDraft,
  requireSessionDocuments,
  updateScript,
  updateSession,
} from './sessionDocuments';
import {assertVoiceAllowed} from './sessionVoice';

export function updateDraft(
  {uid}: UserContext,
  request: ParsedRequest<typeof updateDraftContract>,
): Promise<CallableResponse<typeof updateDraftContract>> {
  const {sessionId, generationId, script, voiceId} = request;
  assertScriptStorable(script);
  return runUserTransaction(uid, async transaction => {
    const {session, draftScript} = await requireSessionDocuments(
      transaction,
      uid,
      sessionId,
    );
    assertIsDraft(session);
    if (voiceId !== undefined) {
      await assertVoiceAllowed(transaction, uid, voiceId, session.modality);
      updateSession(transaction, uid, sessionId, {voiceId});
    }
    if (
      generationId === draftScript.generationId &&
      !hasSameLines(script, draftScript.script)
    ) {
      updateScript(transaction, uid, sessionId, {script, isEdited: true});
    }
    return {};
  });
}
