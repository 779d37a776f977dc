import {calculateSessionCost} from '@sotto/domain/credits';
import {AppError} from '@sotto/domain/errors';
import {sessionFormatSchema} from '@sotto/domain/scripts';
import {isLengthAllowed, type Session} from '@sotto/domain/sessions';

import type {UserContext} from '../platform/context';
import {runUserTransaction} from '../platform/documents';
import {generateUnlessRefused, startGeneration} from './generation';
import {appendPassageIds} from './heardPassages';
import {
  assertIsDraft,
  requireSessionDocuments,
  updateScript,
  updateSession,
} from './sessionDocuments';

interface RegenerationRequest {
  sessionId: string;
  generationId: string;
  lengthMin?: number;
}

/** A program session's length is fixed, because it costs nothing. */
function applyLength(session: Session, lengthMin = session.lengthMin): Session {
  if (lengthMin === session.lengthMin) {
    return session;
  }
  const {modality, source} = session;
  if (source === 'program' || !isLengthAllowed(lengthMin, modality)) {
    throw new AppError(
      'invalid-input',
      `lengthMin=${lengthMin} is not allowed for modality=${modality} and source=${source}`,
    );
  }
  return {...session, lengthMin, creditCost: calculateSessionCost(lengthMin)};
}

/** Replaces a draft's script with one seeded by `generationId`. */
export function regenerateDraft(
  context: UserContext,
  request: RegenerationRequest,
): Promise<void> {
  const {uid} = context;
  const {sessionId, generationId} = request;
  return runUserTransaction(uid, async transaction => {
    const [{session, draftScript}, accountInputs] = await Promise.all([
      requireSessionDocuments(transaction, uid, sessionId),
      startGeneration(transaction, context),
    ]);
    assertIsDraft(session);
    if (draftScript.generationId === generationId) {
      return;
    }
    const {lengthMin, creditCost} = applyLength(session, request.lengthMin);
    const {script, passageIds, isPersonalized} = await generateUnlessRefused({
      ...accountInputs,
      // The user has just turned these passages down, so they are chosen last.
      heardPassageIds: appendPassageIds(
        accountInputs.heardPassageIds,
        draftScript.passageIds,
      ),
      text: session.intention,
      goal: draftScript.goal ?? undefined,
      themeId: session.themeId,
      format: sessionFormatSchema.parse(session),
      lengthMin,
      seed: generationId,
    });
    updateSession(transaction, uid, sessionId, {
      isPersonalized,
      lengthMin,
      creditCost,
    });
    updateScript(transaction, uid, sessionId, {
      script,
      passageIds,
      generationId,
      isEdited: false,
    });
  });
}
