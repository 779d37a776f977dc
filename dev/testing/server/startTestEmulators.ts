import {assertPortsFree, EMULATOR_TEST_PORTS} from '../../launcher/ports';
import {
  assertEmulatorPrerequisites,
  startEmulators,
} from '../../launcher/startEmulators';

/** Vitest's global setup. The tests run the functions in their own process. */
export default async function startTestEmulators() {
  assertEmulatorPrerequisites();
  await assertPortsFree(EMULATOR_TEST_PORTS);
  const emulators = await startEmulators({
    ports: EMULATOR_TEST_PORTS,
    emulatorNames: ['auth', 'firestore'],
  });
  await emulators.ready;
  return emulators.stop;
}
