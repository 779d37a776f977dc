import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import devConfig from '../../firebase.dev.json';
import {PROJECT_ROOT} from '../../tools/projectRoot';
import {LOOPBACK_HOST, type Ports} from '../environment';

/** Relative to the project root. Each set of ports has its own bundle. */
export function getFunctionsDirectory(ports: Ports): string {
  return `${devConfig.functions.source}-${ports.preview}`;
}

/** Writes firebase.dev.json with `ports` filled in. The CLI rejects paths above its config, so it goes in the root. */
export async function writeEmulatorConfig(ports: Ports): Promise<string> {
  const host = LOOPBACK_HOST;
  const config = {
    ...devConfig,
    functions: {source: getFunctionsDirectory(ports)},
    emulators: {
      ...devConfig.emulators,
      auth: {host, port: ports.auth},
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: {host, port: ports.functions},
      hub: {host, port: ports.hub},
      logging: {host, port: ports.logging},
      eventarc: {host, port: ports.eventarc},
      tasks: {host, port: ports.tasks},
    },
  };
  const configFile = path.join(
    PROJECT_ROOT,
    `firebase.local-${ports.preview}.json`,
  );
  await writeFile(configFile, JSON.stringify(config));
  return configFile;
}

/**
 * Gives the Firebase CLI settings of its own, so that it uses no real login
 * and does not request its message of the day. Returns the value for XDG_CONFIG_HOME.
 */
export async function writeCliSettings(runDirectory: string): Promise<string> {
  const configHome = path.join(runDirectory, 'config');
  await mkdir(path.join(configHome, 'configstore'), {recursive: true});
  await writeFile(
    path.join(configHome, 'configstore', 'firebase-tools.json'),
    JSON.stringify({motd: {fetched: Date.now()}}),
  );
  return configHome;
}
