import type {Session} from '@sotto/domain/sessions';

import {seedSession, type SessionSeed} from '../../seed/seedSession';

export function addSession({
  uid,
  seed,
}: {
  uid: string;
  seed: SessionSeed;
}): Promise<Session> {
  return seedSession(uid, seed);
}
