import {getUserPath} from '@sotto/domain/paths';
import type {Session} from '@sotto/domain/sessions';
import {VOICE_NAMES} from '@sotto/domain/voices';

import type {PlayableItem} from './PlayableItem';

export type PlayableSession = Pick<
  Session,
  | 'id'
  | 'title'
  | 'modality'
  | 'voiceId'
  | 'musicId'
  | 'audioPath'
  | 'durationSec'
>;

/** Null until the session has audio. */
export function createSessionItem(
  uid: string,
  session: PlayableSession,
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
    scriptPath: getUserPath(uid, 'scripts', id),
  };
}
