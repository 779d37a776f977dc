import type {Session} from '@sotto/domain/sessions';

import {callDevAction} from '../../dev/fakes/callDevAction';
import type {SessionSeed} from '../../dev/seed/seedSession';
import {LAUNCHER_URL} from './launcher';

/** Seeds in the launcher, because Playwright's loader cannot run the speech engine's dynamic imports. */
export function addSession(uid: string, seed: SessionSeed) {
  return callDevAction<Session>(LAUNCHER_URL, 'addSession', {uid, seed});
}
