import {LOOPBACK_HOST, type Ports} from '../environment';

/** Keeps Google's libraries away from the cloud metadata address, and the CLI away from an editor's port. */
export function getIsolationEnvironment(ports: Ports): NodeJS.ProcessEnv {
  return {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.sink}`,
    VSCODE_WEBHOOK_PORT: String(ports.sink),
  };
}

/** Points this process's Admin SDK at the emulators. */
export function setEmulatorEnvironment(ports: Ports): void {
  Object.assign(process.env, getIsolationEnvironment(ports), {
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    SMTP_PORT: String(ports.smtp),
  });
}
