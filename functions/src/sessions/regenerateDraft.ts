import {sessionFormatSchema} from '@sotto/domain/scripts';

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

/** Replaces a draft's script with one seeded by `generationId`. Its settings and title stay. */
export function regenerateDraft(
  context: UserContext,
  sessionId: string,
  generationId: string,
): Promise<void> {
  const {uid} = context;
  return runUserTransaction(uid, async transaction => {
    const [{session, draftScript}, accountInputs] = await Promise.all([
      requireSessionDocuments(transaction, uid, sessionId),
      startGeneration(transaction, context),
    ]);
    assertIsDraft(session);
    if (draftScript.generationId === generationId) {
      return;
    }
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
      lengthMin: session.lengthMin,
      seed: generationId,
    });
    updateSession(transaction, uid, sessionId, {isPersonalized});
    updateScript(transaction, uid, sessionId, {
      script,
      passageIds,
      generationId,
      isEdited: false,
    });
  });
}
