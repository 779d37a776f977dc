import {LOOPBACK_HOST} from '../../dev/environment';
import {callDevAction} from '../../dev/fakes/callDevAction';
import {BROWSER_TEST_PORTS} from '../../dev/launcher/ports';

export const LAUNCHER_URL = `http://${LOOPBACK_HOST}:${BROWSER_TEST_PORTS.preview}`;

/** Moves the clock of the app and the functions, and runs the schedules. It is restored after each test. */
export function setClock(nowMs: number) {
  return callDevAction(LAUNCHER_URL, 'setClock', {nowMs});
}
