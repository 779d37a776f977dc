import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';

import {PROJECT_ROOT} from '../../tools/projectRoot';
import {LOOPBACK_HOST, type Ports, PROJECT_ID} from '../environment';
import {writeCliSettings, writeEmulatorConfig} from './emulatorConfig';
import {getIsolationEnvironment} from './emulatorEnvironment';
import {findProgram} from './findProgram';

interface EmulatorOptions {
  ports: Ports;
  emulatorNames: string[];
  /** Imported at the start and exported at the end. Without it, no data is kept. */
  dataDirectory?: string;
}

export interface Emulators {
  /** Rejects if the emulators exit first. */
  ready: Promise<void>;
  logFile: string;
  stop(): Promise<void>;
}

export function assertEmulatorPrerequisites(): void {
  findProgram('Java 17 or later', ['java']);
  findProgram('The Firebase CLI 14 or later', ['firebase']);
}

function waitForReadyLine(output: Readable): Promise<void> {
  return new Promise(resolve => {
    createInterface(output).on('line', line => {
      if (line.includes('All emulators ready')) {
        resolve();
      }
    });
  });
}

export async function startEmulators({
  ports,
  emulatorNames,
  dataDirectory,
}: EmulatorOptions): Promise<Emulators> {
  const runDirectory = path.join(
    PROJECT_ROOT,
    '.local',
    `run-${ports.preview}`,
  );
  const logFile = path.join(runDirectory, 'emulators.log');
  const configHome = await writeCliSettings(runDirectory);
  const configFile = await writeEmulatorConfig(ports);
  // The CLI finds its own instance through a file in TMPDIR that is named after the project.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'sotto-'));
  const sinkServer = createServer((_request, response) =>
    response.writeHead(404).end(),
  );
  sinkServer.listen(ports.sink, LOOPBACK_HOST);

  const cliArguments = [
    'emulators:start',
    `--project=${PROJECT_ID}`,
    `--config=${configFile}`,
    `--only=${emulatorNames.join(',')}`,
  ];
  if (dataDirectory) {
    cliArguments.push(`--import=${dataDirectory}`, '--export-on-exit');
  }
  const cliProcess = spawn('firebase', cliArguments, {
    cwd: runDirectory,
    // A second SIGINT makes the CLI skip its export, so the terminal's Ctrl-C must not reach it.
    detached: true,
    env: {
      ...process.env,
      ...getIsolationEnvironment(ports),
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      FUNCTIONS_EMULATOR_PARALLEL: '6',
      NO_UPDATE_NOTIFIER: '1',
      TMPDIR: temporaryDirectory,
      XDG_CONFIG_HOME: configHome,
    },
  });
  const log = createWriteStream(logFile);
  cliProcess.stdout.pipe(log, {end: false});
  cliProcess.stderr.pipe(log, {end: false});

  const exit = once(cliProcess, 'exit');
  const earlyExit = exit.then(() => {
    throw new Error(`The Firebase emulators stopped. See ${logFile}`);
  });
  return {
    ready: Promise.race([waitForReadyLine(cliProcess.stdout), earlyExit]),
    logFile,
    async stop() {
      cliProcess.kill('SIGINT');
      await exit;
      sinkServer.close();
      await rm(configFile, {force: true});
      await rm(temporaryDirectory, {recursive: true, force: true});
    },
  };
}
