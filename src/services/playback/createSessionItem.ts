import {getScriptPath} from '@sotto/domain/sessions';
import {VOICE_NAMES} from '@sotto/domain/voices';

import type {SessionSummary} from '../sessions/sessionSummary';
import type {PlayableItem} from './PlayableItem';

/** Null until the session has audio. */
export function createSessionItem(
  uid: string,
  session: SessionSummary,
): PlayableItem | null {
  const {id, title, modality, voiceId, musicId, audioPath, durationSec} =
    session;
  if (audioPath === null || durationSec === null) {
    return null;
  }
  return {
    kind: 'session',
    id,
    title,
    subtitle: VOICE_NAMES[voiceId],
    modality,
    audioPath,
    durationSec,
    musicId,
    scriptPath: getScriptPath(uid, id),
  };
}
