import type {ServerClock} from '../../../functions/src/platform/ServerServices';
import {LOOPBACK_HOST} from '../../environment';
import {getDevNow} from '../../functions/createDevServices';
import {initializeDevApp} from '../../functions/initializeDevApp';
import {setEmulatorEnvironment} from '../../launcher/emulatorEnvironment';
import {DEV_PORTS} from '../../launcher/ports';

/** Points this process's Admin SDK at the emulators of `npm run dev`, and returns their clock. */
export async function connectToEmulator(): Promise<ServerClock> {
  // The SDK would retry a refused connection for minutes.
  await fetch(`http://${LOOPBACK_HOST}:${DEV_PORTS.firestore}`).catch(() => {
    throw new Error(
      `No Firestore emulator is running on port ${DEV_PORTS.firestore}. Start \`npm run dev\`, or pass --project.`,
    );
  });
  setEmulatorEnvironment(DEV_PORTS);
  initializeDevApp();
  return {getNow: getDevNow};
}
