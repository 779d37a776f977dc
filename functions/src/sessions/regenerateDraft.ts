import {calculateSessionCost} from '@sotto/domain/credits';
import {AppError} from '@sotto/domain/errors';
import {sessionFormatSchema} from '@sotto/domain/scripts';
import {isLengthAllowed, type Session} from '@sotto/domain/sessions';
import type {Transaction} from 'firebase-admin/firestore';

import {authorizeMemberCall} from '../billing/authorizeMemberCall';
import type {TokenContext} from '../platform/context';
import {runRefusableTransaction} from '../platform/transactions';
import {generateScript} from '../scriptGenerator/generateScript';
import {createContentError} from './assertContentAllowed';
import {appendPassageIds} from './heardPassages';
import {
  type GenerationContext,
  readGenerationContext,
} from './readGenerationContext';
import {
  assertIsDraft,
  listSessionPaths,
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

/** A refused intention gives an error for `runRefusableTransaction`. */
async function replaceScript(
  transaction: Transaction,
  context: GenerationContext,
  request: RegenerationRequest,
): Promise<AppError | null> {
  const {uid, accountInputs} = context;
  const {sessionId, generationId} = request;
  const {session, draftScript} = await requireSessionDocuments(
    transaction,
    uid,
    sessionId,
  );
  assertIsDraft(session);
  if (draftScript.generationId === generationId) {
    return null;
  }
  const {lengthMin, creditCost} = applyLength(session, request.lengthMin);
  await authorizeMemberCall(transaction, context, 'generation');
  const generated = await generateScript({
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
  if (generated.verdict === 'refuse') {
    return createContentError(generated);
  }
  const {script, passageIds, isPersonalized} = generated;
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
  return null;
}

/** Replaces a draft's script with one seeded by `generationId`. */
export async function regenerateDraft(
  tokenContext: TokenContext,
  request: RegenerationRequest,
): Promise<void> {
  await runRefusableTransaction(async transaction => {
    const context = await readGenerationContext(
      transaction,
      tokenContext,
      listSessionPaths(tokenContext.uid, request.sessionId),
    );
    return replaceScript(transaction, context, request);
  });
}
