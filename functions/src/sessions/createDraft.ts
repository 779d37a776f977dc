import type {SessionFormat} from '@sotto/domain/scripts';
import type {DraftSettings, SessionSource} from '@sotto/domain/sessions';
import type {ThemeId} from '@sotto/domain/themes';

import type {UserContext} from '../platform/context';
import {runUserTransaction} from '../platform/documents';
import {suggestStyle} from '../scriptGenerator/suggestStyle';
import {generateUnlessRefused, startGeneration} from './generation';
import {isSessionIdTaken} from './sessionCredits';
import {createDraftSession, writeSessionDocuments} from './sessionDocuments';
import {assertVoiceAllowed} from './sessionVoice';

interface DraftRequest extends DraftSettings {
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

/** Writes and stores a script, free of charge. It changes nothing if `sessionId` is taken. */
export function createDraft(
  context: UserContext,
  request: DraftRequest,
): Promise<void> {
  const {uid, nowMs} = context;
  const {sessionId, intention, goal, format, lengthMin, voiceId} = request;
  return runUserTransaction(uid, async transaction => {
    const [isIdTaken, accountInputs] = await Promise.all([
      isSessionIdTaken(transaction, uid, sessionId),
      startGeneration(transaction, context),
      assertVoiceAllowed(transaction, uid, voiceId, format.modality),
    ]);
    if (isIdTaken) {
      return;
    }
    const generated = await generateUnlessRefused({
      ...accountInputs,
      text: intention,
      goal,
      themeId: request.themeId,
      format,
      lengthMin,
      seed: sessionId,
    });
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
  });
}
