import {getReference} from '../../functions/src/platform/documents';
import {DEFAULT_SERVER_SETTINGS, type ServerSettings} from '../ServerSettings';

// Each emulated function runs in its own process, so shared state lives in Firestore.
const SETTINGS_PATH = 'dev/settings';

export async function readServerSettings(): Promise<ServerSettings> {
  const snapshot = await getReference(SETTINGS_PATH).get();
  return {...DEFAULT_SERVER_SETTINGS, ...snapshot.data()};
}

export async function updateServerSettings(
  changes: Partial<ServerSettings>,
): Promise<void> {
  await getReference(SETTINGS_PATH).set(changes, {merge: true});
}
