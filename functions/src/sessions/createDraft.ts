import type {AppError} from '@sotto/domain/errors';
import type {SessionFormat} from '@sotto/domain/scripts';
import type {DraftSettings, SessionSource} from '@sotto/domain/sessions';
import type {ThemeId} from '@sotto/domain/themes';
import type {Transaction} from 'firebase-admin/firestore';

import {authorizeMemberCall} from '../billing/authorizeMemberCall';
import type {TokenContext} from '../platform/context';
import {runRefusableTransaction} from '../platform/transactions';
import {generateScript} from '../scriptGenerator/generateScript';
import {suggestStyle} from '../scriptGenerator/suggestStyle';
import {createContentError} from './assertContentAllowed';
import {
  type GenerationContext,
  readGenerationContext,
} from './readGenerationContext';
import {isSessionIdTaken, listSessionIdPaths} from './sessionCredits';
import {createDraftSession, writeSessionDocuments} from './sessionDocuments';
import {assertVoiceAllowed} from './sessionVoice';

export interface DraftRequest extends DraftSettings {
  sessionId: string;
  source: SessionSource;
  /** Overrides the generated title. */
  title?: string;
}

/** Gives a style to meditations only, and an ending to hypnosis only. */
function resolveFormat(
  {modality, style, ending}: SessionFormat,
  themeId: ThemeId,
): SessionFormat {
  return {
    modality,
    style: modality === 'meditation' ? (style ?? suggestStyle(themeId)) : null,
    ending: modality === 'hypnosis' ? (ending ?? 'wake') : null,
  };
}

/**
 * Composes and stores a script, free of charge. It changes nothing if `sessionId` is taken.
 * A refused intention gives an error for `runRefusableTransaction`.
 */
export async function writeDraft(
  transaction: Transaction,
  context: GenerationContext,
  request: DraftRequest,
): Promise<AppError | null> {
  const {uid, nowMs, accountInputs} = context;
  const {sessionId, intention, goal, format, lengthMin, voiceId} = request;
  if (await isSessionIdTaken(transaction, uid, sessionId)) {
    return null;
  }
  await assertVoiceAllowed(transaction, uid, voiceId, format.modality);
  await authorizeMemberCall(transaction, context, 'generation');
  const generated = await generateScript({
    ...accountInputs,
    text: intention,
    goal,
    themeId: request.themeId,
    format,
    lengthMin,
    seed: sessionId,
  });
  if (generated.verdict === 'refuse') {
    return createContentError(generated);
  }
  const [themeId] = generated.themes;
  writeSessionDocuments(transaction, uid, {
    session: createDraftSession({
      ...resolveFormat(format, themeId),
      id: sessionId,
      title: request.title ?? generated.title,
      intention,
      themeId,
      voiceId,
      musicId: request.musicId,
      lengthMin,
      isPersonalized: generated.isPersonalized,
      source: request.source,
      createdAt: nowMs,
    }),
    draftScript: {
      script: generated.script,
      timing: null,
      generationId: sessionId,
      passageIds: generated.passageIds,
      goal: goal ?? null,
      isEdited: false,
    },
  });
  return null;
}

export async function createDraft(
  tokenContext: TokenContext,
  request: DraftRequest,
): Promise<void> {
  await runRefusableTransaction(async transaction => {
    const context = await readGenerationContext(
      transaction,
      tokenContext,
      listSessionIdPaths(tokenContext.uid, request.sessionId),
    );
    return writeDraft(transaction, context, request);
  });
}
