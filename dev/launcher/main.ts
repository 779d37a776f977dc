import {mkdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {MINUTE_MS} from '@sotto/domain/time';

import {createFunctionsBuild} from '../../tools/build/buildFunctions';
import {PROJECT_ROOT} from '../../tools/projectRoot';
import type {Ports} from '../environment';
import {initializeDevApp} from '../functions/initializeDevApp';
import {seedCatalog, seedVoicesAndMusic} from '../seed/seedCatalog';
import {runSchedules} from './actions/runSchedules';
import {getFunctionsDirectory} from './emulatorConfig';
import {setEmulatorEnvironment} from './emulatorEnvironment';
import {assertPortsFree, BROWSER_TEST_PORTS, DEV_PORTS} from './ports';
import {
  assertEmulatorPrerequisites,
  type Emulators,
  startEmulators,
} from './startEmulators';
import {startPreviewServer} from './startPreviewServer';
import {startSmtpServer} from './startSmtpServer';
import {warmUpFunctions} from './warmUpFunctions';

const DATA_DIRECTORY = path.join(PROJECT_ROOT, '.local', 'emulator-data');

let emulators: Emulators | undefined;
let isStopping = false;

async function stopLauncher(exitCode: number): Promise<void> {
  // Ctrl-C arrives twice: from the terminal and again from npm.
  if (isStopping) {
    return;
  }
  isStopping = true;
  await emulators?.stop();
  process.exit(exitCode);
}

function printError(error: Error): void {
  if (!isStopping) {
    console.error(error.message);
  }
}

async function prepareDataDirectory(isReset: boolean): Promise<string> {
  if (isReset) {
    await rm(DATA_DIRECTORY, {recursive: true, force: true});
  }
  await mkdir(DATA_DIRECTORY, {recursive: true});
  return DATA_DIRECTORY;
}

async function watchFunctions(ports: Ports): Promise<void> {
  const outputDirectory = path.join(PROJECT_ROOT, getFunctionsDirectory(ports));
  const build = await createFunctionsBuild(
    'dev/functions/index.ts',
    outputDirectory,
  );
  await build.rebuild();
  await build.watch();
}

async function main(): Promise<void> {
  const {values: options} = parseArgs({
    options: {
      reset: {type: 'boolean', default: false},
      // For browser tests: other ports, no saved data and no background work.
      test: {type: 'boolean', default: false},
      'warm-up': {type: 'boolean', default: false},
    },
  });
  const ports = options.test ? BROWSER_TEST_PORTS : DEV_PORTS;
  assertEmulatorPrerequisites();
  await assertPortsFree(ports);

  console.log('Starting the emulators and building the preview…');
  setEmulatorEnvironment(ports);
  initializeDevApp();
  startSmtpServer(ports.smtp);
  await watchFunctions(ports);
  emulators = await startEmulators({
    ports,
    emulatorNames: ['auth', 'firestore', 'functions'],
    dataDirectory: options.test
      ? undefined
      : await prepareDataDirectory(options.reset),
  });
  const [preview] = await Promise.all([
    startPreviewServer(ports, {watch: !options.test}),
    emulators.ready.then(seedVoicesAndMusic),
  ]);

  if (options['warm-up']) {
    await warmUpFunctions(emulators.logFile);
  }
  preview.markReady();
  console.log(`Sotto is running at ${preview.url}`);
  console.log(
    `Function log: ${path.relative(PROJECT_ROOT, emulators.logFile)}`,
  );

  if (!options.test) {
    setInterval(() => runSchedules({}, ports).catch(printError), MINUTE_MS);
    await seedCatalog().catch(printError);
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopLauncher(0));
}

// The emulators run detached, so they must be stopped after a crash too.
process.on('uncaughtException', error => {
  console.error(error);
  stopLauncher(1);
});

main().catch((error: Error) => {
  printError(error);
  stopLauncher(1);
});
